/** Describes requests as `METHOD /path`, without the query. A string must match in full. */
export type RequestPattern = string | RegExp;

export function describeRequest(method: string, url: string): string {
  return `${method} ${new URL(url).pathname}`;
}

export function matchesRequest(pattern: RequestPattern, request: string): boolean {
  return typeof pattern === 'string' ? pattern === request : pattern.test(request);
}
