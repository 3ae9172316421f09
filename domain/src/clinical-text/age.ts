import type { Span } from './tokenize';

export interface Age extends Span {
  years: number;
}

const UNIT_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNITS_PER_YEAR: Record<string, number> = { d: 365, w: 52, m: 12, y: 1 };

const UNITS = UNIT_WORDS.join('|');
const NUMBER = `(\\d{1,3}|(?:${TENS_WORDS.join('|')})(?:[ -](?:${UNITS}))?\\b|(?:${UNITS})\\b)`;
const PERSON = 'man|woman|male|female|lady|gentleman|boy|girl|son|daughter|mum|dad|mother|father';
const NO_UNIT = '\\b(?! ?(?:[/%]|\\.\\d|(?:week|wk|day|month|hour|hr|min|kg|stone|year|yr|out)))';

/** Each captures the number and, where it can differ from years, the unit. */
const AGE_PATTERNS = [
  new RegExp(`\\b${NUMBER}[ -]?(day|week|wk|month|mth|mo|year|yr)s?[ -]?(?:old|of age)`, 'i'),
  new RegExp(`\\b${NUMBER} ?(?:y/?o[mf]?|y\\.o|y ?[mf]|y(?:rs?)? (?:${PERSON}))\\b`, 'i'),
  new RegExp(`\\b(?:aged?|^baby|^infant),? (?:of |is )?${NUMBER}\\b(?: (day|week|month))?`, 'i'),
  // Upper case only, since "200m" is a distance.
  /\b(\d{1,2}) ?[MF]\b/,
  /^\s*(\d{1,2}) ?(?:[mf]\b|,|y\b|yrs?\b)/i,
  new RegExp(`^\\s*[mf],? ?(\\d{1,2})${NO_UNIT}`, 'i'),
  new RegExp(
    `\\b(?:${PERSON}|husband|wife|i|s?he)(?:,| of| is| am|['’]?[ms])? \\(?${NUMBER}${NO_UNIT}`,
    'i',
  ),
  /\bin (?:his|her|my|their) (?:early |mid[ -]|late )?(\d0)['’]?s/i,
];

function parseNumber(source: string): number {
  if (/^\d/.test(source)) return Number(source);
  const [firstWord = '', secondWord = 'zero'] = source.toLowerCase().split(/[ -]/);
  return TENS_WORDS.includes(firstWord)
    ? (TENS_WORDS.indexOf(firstWord) + 2) * 10 + UNIT_WORDS.indexOf(secondWord)
    : UNIT_WORDS.indexOf(firstWord);
}

/** Returns the first age in `text`: "52F", "aged 52", "a six-week-old", "I'm 52". */
export function findAge(text: string): Age | null {
  const matches = AGE_PATTERNS.map((pattern) => pattern.exec(text)).filter(
    (match) => match !== null,
  );
  const [firstMatch] = matches.sort((a, b) => a.index - b.index);
  if (!firstMatch) return null;
  const [source, number = '', unit = 'y'] = firstMatch;
  return {
    years: parseNumber(number) / UNITS_PER_YEAR[unit.charAt(0).toLowerCase()]!,
    start: firstMatch.index,
    end: firstMatch.index + source.length,
  };
}

export function isAgeInRange(age: Age, [minYears, maxYears]: [number, number]): boolean {
  return age.years >= minYears && age.years <= maxYears;
}
