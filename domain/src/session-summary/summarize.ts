import { compact, difference, maxBy, sortBy, union, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { AnalyzeTextAsync } from '../clinical-text/analyzer';
import { splitPassages } from './passages';

// Both limits apply to each source, so a summary stays within the field's 8000 characters.
const MAX_SELECTED_PASSAGES = 6;
const MAX_SECTION_LENGTH = 3800;

const SIDE =
  /(?<!\b(?:all|that['’]s) )\b(?:left|right|lt|rt|bilateral(?:ly)?|both)\b(?![,.]| (?:now|away|then|so)\b)|\b(?:on|and) the (?:left|right)\b|(?:^|[\s(])[lr][\s)]/i;

/** What a clinician looks for in a note, beside the lexicon's findings. */
const TOPIC_PATTERNS = {
  measurement: /\d ?(?:\/ ?10|°|degrees|cm|kg|m\b|metres|reps|seconds|minutes)|out of (?:ten|10)/i,
  progress: /\b(?:better|worse|improv\w+|unchanged|easier|settl\w+)\b/i,
  examination:
    /\b(?:flexion|extension|abduction|rotation|range|rom|strength|tender\w*|positive|negative)\b/i,
  treatment:
    /\b(?:exercis\w+|stretch\w*|strengthen\w*|mobili[sz]\w+|massage|taping|taught|advis\w+)\b/i,
  plan: /\b(?:plan|review|follow[- ]up|next (?:week|session|time)|continue|discharg\w+)\b/i,
  referral:
    /\b(?:refer\w*|(?:to|see|your) (?:gp|doctor)|hospital|urgent\w*|emergency|scan|x-?ray|mri)\b/i,
};

interface Passage {
  index: number;
  text: string;
  hasSide: boolean;
  /** A finding and its negation count as different topics. */
  topics: string[];
}

async function listTopics(text: string, analyzeText: AnalyzeTextAsync): Promise<string[]> {
  const { mentions } = await analyzeText(text);
  const findings = mentions.map(({ conceptId, assertion }) => `${conceptId}/${assertion}`);
  const otherTopics = Object.entries(TOPIC_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([topic]) => topic);
  return union(findings, otherTopics);
}

async function analyzePassages(source: string, analyzeText: AnalyzeTextAsync): Promise<Passage[]> {
  const passages: Passage[] = [];
  for (const [index, text] of splitPassages(source).entries()) {
    const topics = text.length <= MAX_SECTION_LENGTH ? await listTopics(text, analyzeText) : [];
    passages.push({ index, text, hasSide: SIDE.test(text), topics });
  }
  return passages;
}

/** A passage that names no side is read as being about the side that was last named. */
function addSideContext(passage: Passage, passages: Passage[]): Passage[] {
  const sidePassage = passages.findLast(({ index, hasSide }) => hasSide && index <= passage.index);
  return uniq(compact([sidePassage, passage]));
}

/** Greedily selects the passages that add the most topics. A passage is never shortened. */
function selectPassages(passages: Passage[]): Passage[] {
  let selected: Passage[] = [];
  let candidates = passages.filter(({ text }) => text.length <= MAX_SECTION_LENGTH);

  for (let round = 0; round < MAX_SELECTED_PASSAGES; round += 1) {
    const coveredTopics = selected.flatMap(({ topics }) => topics);
    const best = maxBy(candidates, ({ topics }) => difference(topics, coveredTopics).length);
    if (!best) break;
    const extended = union(selected, addSideContext(best, passages));
    if (sumBy(extended, ({ text }) => text.length) <= MAX_SECTION_LENGTH) selected = extended;
    candidates = difference(candidates, [best, ...selected]);
  }
  return sortBy(selected, ['index']);
}

function formatSection(heading: string, passages: Passage[]): string {
  return passages.length === 0
    ? ''
    : [heading, ...passages.map(({ text }) => `• ${text}`)].join('\n');
}

/** Returns the key passages of `notes` and `transcript` verbatim, or null when there are none. */
export async function summarizeSession(
  { notes, transcript }: { notes: string; transcript: string },
  analyzeText: AnalyzeTextAsync,
): Promise<string | null> {
  const notePassages = await analyzePassages(notes, analyzeText);
  const spokenPassages = await analyzePassages(transcript, analyzeText);
  // Everything in the notes is deliberate, whereas a recording includes small talk.
  const clinicalPassages = spokenPassages.filter(
    ({ topics, hasSide }) => topics.length > 0 || hasSide,
  );
  const sections = [
    formatSection('From the notes:', selectPassages(notePassages)),
    formatSection('From the recording:', selectPassages(clinicalPassages)),
  ];
  return compact(sections).join('\n\n') || null;
}
