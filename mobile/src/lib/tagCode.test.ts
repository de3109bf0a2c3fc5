import { parseTagCode } from './tagCode';

it.each([
  'https://alcove.example.org/s/AB-12_c',
  'https://example.org/alcove/s/AB-12_c/?source=nfc#top',
  'alcove://s/AB-12_c',
  ' AB-12_c\n',
])('takes the code from %j', (payload) => {
  expect(parseTagCode(payload)).toBe('AB-12_c');
});

it.each(['', 'https://example.org', 'https://example.org/s/..', 'WIFI:S:Office;;', 'A'.repeat(65)])(
  'finds no code in %j',
  (payload) => {
    expect(parseTagCode(payload)).toBeNull();
  },
);
