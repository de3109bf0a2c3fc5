import { describeError } from './crashReport';

function createError(message: string, ...frames: string[]) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

it('reads the frames of a Hermes stack without their paths', () => {
  const error = createError(
    'undefined is not a function',
    '    at BookingRow (address at /data/user/0/index.android.bundle:1:4821)',
    '    at map (native)',
    '    at ?anon_0_ (address at /data/user/0/index.android.bundle:1:77)',
  );

  expect(describeError(error)).toEqual({
    errorType: 'TypeError',
    frames: [
      { function: 'BookingRow', line: 1, column: 4821 },
      { function: '', line: 1, column: 77 },
    ],
  });
});

it('omits a message whose lines look like frames', () => {
  expect(describeError(createError('no desk\n    at Maya (maya@example.org:10:30)')).frames).toEqual([]);
});

it('omits an error name that is free text', () => {
  const error = Object.assign(new Error(), { name: 'Maya Chen' });

  expect(describeError(error).errorType).toBe('Error');
});

it('gives only the type of a thrown value that is no error', () => {
  expect(describeError('maya@example.org')).toEqual({ errorType: 'string', frames: [] });
});

it('keeps the 50 innermost frames', () => {
  const frames = Array.from({ length: 80 }, (_, index) => `    at render (bundle:1:${index})`);

  expect(describeError(createError('overflow', ...frames)).frames.at(-1)?.column).toBe(49);
});
