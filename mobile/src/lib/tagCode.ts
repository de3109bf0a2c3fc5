const tagCodePattern = /^[\w-]{1,64}$/;

/** Returns the code in a sticker's link, or a bare code. Null for anything else. */
export function parseTagCode(payload: string): string | null {
  const [path = ''] = payload.trim().split(/[?#]/);
  const lastSegment = path.replace(/\/$/, '').split('/').pop() ?? '';
  return tagCodePattern.test(lastSegment) ? lastSegment : null;
}
