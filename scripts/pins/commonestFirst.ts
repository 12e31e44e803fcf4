/** Each value once, in order of how often it occurs. */
export function commonestFirst(values: string[]): string[] {
  const count = (value: string): number =>
    values.filter(each => each === value).length;
  return [...new Set(values)].sort((a, b) => count(b) - count(a));
}
