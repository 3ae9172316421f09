import { splitSentences } from '@plinth/domain/clinical-text/tokenize';
import { getItemKey, type Region } from '@plinth/domain/content/vocabulary';
import type { LibraryEntries, LibraryEntryByType, LibraryType } from '@plinth/domain/pack/library';
import { listSections } from '@plinth/domain/reader/document';
import { listSearchDocuments, type SearchDocument } from '@plinth/domain/search/documents';
import type { IndexedDocument } from '../../../server/src/search/search-index';
import { splitBlocks } from '../../content/split-blocks';
import type { Field } from './count-terms';
import type { ClinicalSources } from './sources';

interface Item extends SearchDocument {
  layTexts: string[];
  regions: Region[];
}

interface DocumentSource {
  document: IndexedDocument;
  fields: Field[];
}

/** Returns the text of each Library entry that the catalogue does not hold, by item key. */
function indexEntryTexts(entries: LibraryEntries): Map<string, string[]> {
  function listTexts<Type extends LibraryType>(
    type: Type,
    selectTexts: (entry: LibraryEntryByType[Type]) => (string | string[])[],
  ) {
    return entries[type].map(
      (entry) => [getItemKey({ type, id: entry.id }), selectTexts(entry).flat()] as const,
    );
  }

  return new Map([
    ...listTexts('test', (test) => [test.steps, test.positiveCriteria, test.interpretation]),
    ...listTexts('scale', (scale) => [
      scale.instructions,
      scale.items.map(({ text }) => text),
      scale.bands.map(({ label }) => label),
    ]),
    ...listTexts('pathology', (entry) => [
      entry.presentation,
      entry.signs,
      entry.symptoms,
      entry.causes,
    ]),
    ...listTexts('anatomy', (item) =>
      item.type === 'muscle'
        ? [item.description, item.origin, item.insertion, item.innervation]
        : [item.description],
    ),
    ...listTexts('exercise', (exercise) => [exercise.technique]),
    ...listTexts('glossary', (term) => [term.definition]),
  ]);
}

function listLayTexts(
  { presentations, layDescriptions }: ClinicalSources,
  { type, id }: SearchDocument,
): string[] {
  if (type === 'pathology') return presentations.find((entry) => entry.id === id)?.findings ?? [];
  return layDescriptions
    .filter((entry) => entry.type === type)
    .flatMap(({ descriptionById }) => descriptionById[id] ?? []);
}

function buildItemSource(
  { type, id, title, snippet, otherNames, keywords, layTexts, regions }: Item,
  body: Field,
): DocumentSource {
  return {
    document: { type, id, title, summary: snippet, regions },
    fields: [
      { weight: 4, texts: [title] },
      { weight: 2, texts: otherNames },
      { weight: type === 'pathology' ? 1.5 : 3, texts: layTexts },
      { weight: 1.5, texts: [snippet] },
      { weight: 0.5, texts: keywords },
      body,
    ],
  };
}

/** A table cell or a list label makes no sense as a snippet. */
const isFullSentence = (text: string) => text.split(' ').length >= 6;

function listTopicSources(
  item: Item,
  { body, isSample }: ClinicalSources['topics'][number],
): DocumentSource[] {
  const blocks = splitBlocks(item.title, body, () => null);
  const sections = listSections(blocks);
  const topicSource = buildItemSource(item, {
    weight: 1,
    texts: sections.map(({ title }) => title),
  });

  const sectionSources = sections.map(({ headingId, title, blockIndex }, index) => {
    const sentences = blocks
      .slice(blockIndex + 1, sections[index + 1]?.blockIndex)
      .flatMap(({ text }) => splitSentences(text).map(({ start, end }) => text.slice(start, end)));
    return {
      document: {
        ...topicSource.document,
        section: { headingId, sentences: sentences.filter(isFullSentence), isSample },
      },
      fields: [
        { weight: 2, texts: [title] },
        { weight: 1, texts: [item.title] },
        { weight: 0.7, texts: sentences, isLongText: true },
      ],
    };
  });
  return [topicSource, ...sectionSources];
}

export function listDocumentSources(sources: ClinicalSources): DocumentSource[] {
  const textsByKey = indexEntryTexts(sources.library);
  const regionsByKey = new Map(
    sources.catalogue.library.map((entry) => [getItemKey(entry), entry.regions]),
  );
  return listSearchDocuments(sources.catalogue).flatMap((document) => {
    const regions = regionsByKey.get(getItemKey(document)) ?? [];
    const item = { ...document, regions, layTexts: listLayTexts(sources, document) };
    const topic = item.type === 'topic' && sources.topics.find(({ id }) => id === item.id);
    return topic
      ? listTopicSources(item, topic)
      : [
          buildItemSource(item, {
            weight: 1,
            texts: textsByKey.get(getItemKey(item)) ?? [],
            isLongText: true,
          }),
        ];
  });
}
