/** The API's limit on titles, names and companies. */
export const maxTextLength = 200;

/** Joins the non-empty parts of a detail line: "Fjord · Floor 2". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
