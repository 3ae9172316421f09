import { splitSentences, type Span } from '../clinical-text/tokenize';

/** A sentence with this opening answers, corrects or continues the one before it. */
const DEPENDENT_OPENING =
  /^(?:[-*•]|(?:sorry|actually|correction|i mean|but|however|although|except|only|just|or|and|yes|yeah|nope|none)\b|no\b[,.!]|(?:(?:that|this|it)(?:['’]s)? )(?:has |is |was )?(?:now )?(?:gone|resolved|settled|stopped|not)\b)/i;
const MAX_FRAGMENT_WORD_COUNT = 3;
const NEGATION = /\b(?:no|not|nil|never|denies|denied|negative|resolved|gone|absent)\b/i;
/** A pause can split "I have not had any | numbness" into two sentences. */
const DANGLING_NEGATION = /\w (?:no|not|any|without|denies)[.…]*$/i;

function dependsOnPrevious(sentence: string, previousSentence: string): boolean {
  // A line without a full stop can be a heading ("Left knee") or a wrapped sentence.
  const isPreviousUnfinished =
    !/[.!]$/.test(previousSentence) ||
    previousSentence.endsWith('..') ||
    DANGLING_NEGATION.test(previousSentence);
  const isNegatingFragment =
    sentence.split(/\s+/).length <= MAX_FRAGMENT_WORD_COUNT && NEGATION.test(sentence);
  return isPreviousUnfinished || isNegatingFragment || DEPENDENT_OPENING.test(sentence);
}

/**
 * Splits `text` into the smallest runs of sentences that keep their meaning when quoted alone:
 * a question stays with its answer, a heading with its list, and a statement with its correction.
 */
export function splitPassages(text: string): string[] {
  const readSpan = ({ start, end }: Span) => text.slice(start, end);
  const passages: Span[] = [];
  let previousSentence = '';
  let isUnderHeading = false;

  for (const span of splitSentences(text)) {
    const sentence = readSpan(span);
    const passage = passages.at(-1);
    const isSameParagraph = !/\n\s*\n/.test(text.slice(passage?.end, span.start));
    const isDependent =
      isSameParagraph && (isUnderHeading || dependsOnPrevious(sentence, previousSentence));
    if (passage && (isDependent || /[?:]$/.test(previousSentence))) {
      passage.end = span.end;
    } else {
      passages.push({ ...span });
      isUnderHeading = false;
    }
    isUnderHeading ||= sentence.endsWith(':');
    previousSentence = sentence;
  }
  return passages.map(readSpan);
}
