/** Whole percentages that total 100, by largest remainder. A tie goes to the earlier option. */
export function percentages(counts: number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts.map(() => 0);
  const shares = counts.map((count) => ({
    percent: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const spare = shares.reduce((left, { percent }) => left - percent, 100);
  for (const share of shares.toSorted((a, b) => b.remainder - a.remainder).slice(0, spare))
    share.percent++;
  return shares.map(({ percent }) => percent);
}
