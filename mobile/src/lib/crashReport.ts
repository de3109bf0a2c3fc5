import type { Schemas } from '@/types/api';

const maxFrameCount = 50;
/** Hermes writes "at name (address at bundle:1:2345)". The file's path is dropped. */
const framePattern = /^\s+at (?:(.+?) \()?.*:(\d+):(\d+)\)?$/gm;
const functionNamePattern = /^[\w$.]{1,100}$/;
const errorTypePattern = /^\w{1,100}$/;

function parseFrames({ stack = '', message }: Error): Schemas['StackFrame'][] {
  // The stack starts with the message, whose lines could look like frames.
  const matches = [...stack.replace(`: ${message}`, '').matchAll(framePattern)];
  return matches.slice(0, maxFrameCount).map(([, name = '', line, column]) => ({
    function: functionNamePattern.test(name) ? name : '',
    line: Number(line),
    column: Number(column),
  }));
}

/** Says what was thrown and where. It omits the message, which can hold names and addresses. */
export function describeError(error: unknown): Pick<Schemas['CrashReport'], 'errorType' | 'frames'> {
  if (!(error instanceof Error)) return { errorType: typeof error, frames: [] };
  return { errorType: errorTypePattern.test(error.name) ? error.name : 'Error', frames: parseFrames(error) };
}
