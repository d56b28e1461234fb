/** "1 snap", "3 snaps". noun must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
