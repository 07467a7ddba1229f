/** Matches an accessible name that starts with `pattern`, a regular expression's source. */
export function matchStart(pattern: string): RegExp {
  return new RegExp(`^${pattern}`);
}
