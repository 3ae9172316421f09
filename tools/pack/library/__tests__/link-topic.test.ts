import { expect, it } from 'vitest';
import { createMentionFinder } from '../find-mentions';
import { linkTopic } from '../link-topic';

const findMentions = createMentionFinder([
  { type: 'test', id: 'lachman', name: 'Lachman test', otherNames: [] },
  { type: 'pathology', id: 'stroke', name: 'Stroke', otherNames: [] },
  { type: 'anatomy', id: 'tibia', name: 'Tibia', otherNames: [] },
  { type: 'glossary', id: 'stroke-volume', name: 'Stroke volume', otherNames: [] },
  { type: 'glossary', id: 'met', name: 'Metabolic equivalent', otherNames: ['MET'] },
]);

function linkBody(body: string, title = 'Example'): string {
  return linkTopic({ id: 'example', title, body }, findMentions).body;
}

it('links only the first mention', () => {
  expect(linkBody('The tibia.\n\nThe tibia.')).toBe(
    'The [tibia](plinth:anatomy/tibia).\n\nThe tibia.',
  );
});

it('prefers the longest name, also after that name is linked', () => {
  expect(linkBody('Stroke volume is stroke volume.')).toBe(
    '[Stroke volume](plinth:glossary/stroke-volume) is stroke volume.',
  );
});

it('matches an abbreviation by case', () => {
  expect(linkBody('She met 4 METs.')).toBe('She met 4 [METs](plinth:glossary/met).');
});

it('links three mentions in a paragraph, and drops a glossary term first', () => {
  expect(linkBody('MET, tibia, stroke, Lachman test.').match(/(?<=\[)[^\]]+/g)).toEqual([
    'tibia',
    'stroke',
    'Lachman test',
  ]);
});

it('does not link the entry that the title names', () => {
  expect(linkBody('A stroke is sudden.', 'Recovery after stroke')).toBe('A stroke is sudden.');
});

it.each([
  ['a heading', '## The tibia'],
  ['a figure', '![The tibia](figures/tibia.svg)'],
  ['the text of a link', '[The tibia](plinth:topic/knee)'],
  ['an entry that the author links later', 'The tibia is the [shin](plinth:anatomy/tibia).'],
  ['a table header', '| Tibia |\n| --- |\n| Long |'],
  ['code', 'Write `tibia`.'],
  ['part of a word', 'The tibial nerve.'],
  ['part of a hyphenated word', 'Post-stroke fatigue.'],
  ['an excluded phrase', 'Heat stroke is an emergency.'],
])('does not link %s', (_description, body) => {
  expect(linkBody(body)).toBe(body);
});
