import type { Span } from '@plinth/domain/clinical-text/tokenize';
import { sortBy, uniqBy } from 'es-toolkit/array';

/** Returns the text of `spans` in reading order. Spans that overlap or touch become one quote. */
export function quoteSpans(text: string, spans: Span[]): string[] {
  const mergedSpans: Span[] = [];
  for (const { start, end } of sortBy(spans, ['start'])) {
    const previous = mergedSpans.at(-1);
    if (previous && /^[ -]?$/.test(text.slice(previous.end, start)))
      previous.end = Math.max(previous.end, end);
    else mergedSpans.push({ start, end });
  }
  return uniqBy(
    mergedSpans.map(({ start, end }) => text.slice(start, end)),
    (quote) => quote.toLowerCase(),
  );
}
