/** Counts by category, such as a read path, and by label, such as an outcome. */
export class Coverage {
  readonly counts: Record<string, Record<string, number>> = {};

  incrementCount(category: string, label: string): void {
    const countByLabel = (this.counts[category] ??= {});
    countByLabel[label] = (countByLabel[label] ?? 0) + 1;
  }

  listUnreachedLabels(category: string, labels: string[]): string[] {
    return labels
      .filter(label => !this.counts[category]?.[label])
      .map(label => `${category} (${label})`);
  }
}
