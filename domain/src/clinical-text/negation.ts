import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { isFillerWord } from './stem';
import { createWordSet, isClauseSeparator, type Token } from './tokenize';

const DENIAL_TRIGGERS = createWordSet('denies denied deny denying negative');
const FORWARD_TRIGGERS = createWordSet('no nil not never without neither nor');
/** They negate the finding before them: "Lachman negative", "night pain: no". */
const BACKWARD_TRIGGERS = createWordSet(`negative denied denies excluded absent normal
  normally intact fine ok okay unremarkable none no nil never`);
/** After a trigger, these make an idiom that negates nothing: "no better", "not sure". */
const IDIOM_WORDS = createWordSet(`better relief improvement improving improved sure only idea
  reason warning doubt wonder matter settling easing helping helped relieved eased stop stopped
  like felt know`);
/** "not" reaches the end of its clause only through one of these verbs. */
const REPORTING_VERBS = createWordSet(`have had has having got get noticed notice noted report
  reported reporting experienced experiencing complain complaining describe show reveal any been`);
const SCOPE_TERMINATORS =
  createWordSet(`but however although though except apart aside than besides yet just
  only now then until because so since after when while which who whereas despite with complains
  reports presents presented describes says developed woke i ive im he hes she shes they its`);
/** A list item with one of these words states a finding of its own. */
const STATEMENT_WORDS = createWordSet(`has is was are feels unable cannot not no new sudden suddenly
  severe today yesterday worse worsening positive very left right both`);
const LINKING_WORDS = createWordSet(
  'test tests sign signs testing questions screen sensation as : - (',
);
/** "No trauma" usually introduces the findings that are present. */
const INJURY_WORDS = createWordSet('trauma injury fall falls');
const LIST_JOINERS = createWordSet(', / or nor');
const MAX_BARE_ITEM_LENGTH = 2;
const MAX_NOT_SCOPE_LENGTH = 3;
const MAX_LIST_ITEM_LENGTH = 4;

const listContentTokens = (tokens: Token[]) => tokens.filter(({ word }) => !isFillerWord(word));

function splitAtCommas(tokens: Token[]): Token[][] {
  const items: Token[][] = [[]];
  for (const token of tokens) {
    if (token.word === ',') items.push([]);
    else items.at(-1)!.push(token);
  }
  return items;
}

function isListItem(item: Token[]): boolean {
  const head = takeWhile(item, ({ word }) => word !== 'or' && word !== 'and');
  const isStatement = head.some(({ word }) => STATEMENT_WORDS.has(word) || /^\d/.test(word));
  return !isStatement && listContentTokens(head).length <= MAX_LIST_ITEM_LENGTH;
}

/** True for three or more short items and nothing else: "fever, weight loss, night sweats". */
function isBareList(items: Token[][]): boolean {
  const isShortItem = (item: Token[]) => isListItem(item) && item.length <= MAX_BARE_ITEM_LENGTH;
  const startsWithInjury = items[0]?.some(({ word }) => INJURY_WORDS.has(word));
  return items.length >= 3 && items.every(isShortItem) && !startsWithInjury;
}

/**
 * "denies" covers a whole list. "no" crosses a comma only in a bare list or one that "or" closes,
 * because reading "no trauma, saddle numbness" as two denials would hide an emergency.
 */
function findForwardScope(trigger: string, followingTokens: Token[]): Token[] {
  const nextWord = followingTokens[0]?.word ?? '';
  if (IDIOM_WORDS.has(nextWord)) return [];
  const tokens = takeWhile(
    nextWord === ':' ? followingTokens.slice(1) : followingTokens,
    ({ word }) => word === ',' || !(isClauseSeparator(word) || SCOPE_TERMINATORS.has(word)),
  );
  const [firstItem = [], ...otherItems] = splitAtCommas(tokens);
  const listItems = takeWhile(otherItems, isListItem);
  const firstConjunct = takeWhile(firstItem, ({ word }) => word !== 'and');

  if (DENIAL_TRIGGERS.has(trigger)) {
    const isList = isListItem(firstItem.slice(firstConjunct.length + 1));
    return isList ? [...firstItem, ...listItems.flat()] : firstConjunct;
  }
  if (
    trigger === 'not' &&
    !REPORTING_VERBS.has(nextWord) &&
    firstItem.length > MAX_NOT_SCOPE_LENGTH
  ) {
    return listContentTokens(firstConjunct).slice(0, MAX_NOT_SCOPE_LENGTH);
  }
  // Without punctuation, "no injury calf swollen" denies only the injury.
  if (INJURY_WORDS.has(nextWord) && !LIST_JOINERS.has(tokens[1]?.word ?? ''))
    return tokens.slice(0, 1);
  if (isBareList([firstItem, ...otherItems])) return tokens;
  const lastIndex = listItems.findIndex((item) => item.some(({ word }) => word === 'or'));
  return [...firstConjunct, ...listItems.slice(0, lastIndex + 1).flat()];
}

/** Returns a short clause whole, as in "bladder and bowel normal", and otherwise its last word. */
function findBackwardScope(precedingTokens: Token[]): Token[] {
  const tokens = listContentTokens(precedingTokens).filter(({ word }) => !LINKING_WORDS.has(word));
  const clause = takeRightWhile(tokens, ({ word }) => !isClauseSeparator(word));
  const isPair = clause.length === 3 && ['and', 'or'].includes(clause[1]!.word);
  return clause.length <= 2 || isPair ? clause : clause.slice(-1);
}

/**
 * Returns the negated tokens of one sentence.
 * A trigger in `findingTokens` is part of a finding ("not passed urine") and negates nothing.
 */
export function findNegatedTokens(tokens: Token[], findingTokens: Set<Token>): Set<Token> {
  const scopes = tokens.map((token, index) => {
    if (findingTokens.has(token)) return [];
    const { word } = token;
    const nextWord = tokens[index + 1]?.word;
    const endsClause =
      !nextWord ||
      ['and', 'but'].includes(nextWord) ||
      (isClauseSeparator(nextWord) && nextWord !== ':');
    if (BACKWARD_TRIGGERS.has(word) && endsClause) return findBackwardScope(tokens.slice(0, index));
    if (word === 'negative' && nextWord !== 'for')
      return findForwardScope('no', tokens.slice(index + 1));
    const isTrigger = FORWARD_TRIGGERS.has(word) || DENIAL_TRIGGERS.has(word);
    return isTrigger ? findForwardScope(word, tokens.slice(index + 1)) : [];
  });
  return new Set(scopes.flat());
}
