import { sumBy } from 'es-toolkit/math';

/** Slightly overestimates the width of `text` in the typeface of tables and headings. */
export function estimateWidthEm(text: string): number {
  return sumBy([...text], (character) => {
    if (/[Iijl.,:;'’]/.test(character)) return 0.32;
    if (/[frt()]/.test(character)) return 0.43;
    if (/[MWmw%+–]/.test(character)) return 0.98;
    return /[A-Z0]/.test(character) ? 0.76 : 0.64;
  });
}

/** Estimates the widest part of `text` that has no line-break opportunity. */
export function estimateLongestWordEm(text: string): number {
  const words = text.match(/[^\s-]+-?/g) ?? [];
  return Math.max(0, ...words.map(estimateWidthEm));
}
