export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function formatQuotes(quotes: string[]): string {
  return quotes.map((quote) => `“${quote}”`).join(', ');
}

export function formatStreak(dayCount: number): string {
  return dayCount === 0 ? 'No streak' : `${dayCount}-day streak`;
}
