import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    ['office.example.org', 'https://office.example.org'],
    [' HTTPS://Office.Example.org/ ', 'https://office.example.org'],
    ['office.example.org:8443', 'https://office.example.org:8443'],
    ['https://example.org/alcove/?from=mail#top', 'https://example.org/alcove'],
  ])('reads %j as %s', (address, expected) => {
    expect(parseServerUrl(address, ['https:'])).toBe(expected);
  });

  it.each(['', 'two words', 'http://office.example.org', 'ftp://example.org', 'kim@example.org', 'https://'])(
    'refuses %j',
    (address) => {
      expect(parseServerUrl(address, ['https:'])).toBeNull();
    },
  );
});
