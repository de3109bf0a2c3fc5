/** The API's limit on titles, names and companies. */
export const maxTextLength = 200;
export const maxEmailLength = 254;

/** Joins the non-empty parts of a detail line: "Fjord · Floor 2". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Makes the spaces non-breaking that would split "2 visitors" or "Floor 2", or start a line with "·". */
export function preventDetailBreaks(details: string): string {
  return details
    .replace(/(^|· )(\d+) /g, '$1$2\u00a0')
    .replace(/ ([\d.]+)(?= ·|$)/gm, '\u00a0$1')
    .replaceAll(' ·', '\u00a0·');
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((term) => normalizedText.includes(term));
}
