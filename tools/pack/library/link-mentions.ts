import type { ItemReference, ItemType } from '@plinth/domain/content/vocabulary';
import type { Content } from '../../content/load-content';
import { createMentionFinder, listNamedItems, type MentionFinder } from './find-mentions';
import type { Link } from './link-graph';
import { linkTopic } from './link-topic';

/**
 * Links the entries that have no `<type>Ids` field for each other. A mention never links a test or
 * an exercise to a pathology, because it may be a contraindication.
 */
function listEntryLinks(content: Content, findMentions: MentionFinder): Link[] {
  function findLinks(source: ItemReference, texts: string[], targetTypes: ItemType[]): Link[] {
    return findMentions(texts.join('\n'), source)
      .filter(({ target }) => targetTypes.includes(target.type))
      .map(({ target }) => [source, target]);
  }

  return [
    ...content.anatomy.flatMap(({ entry }) => {
      const attachments = entry.type === 'muscle' ? [entry.origin, entry.insertion] : [];
      const texts = [...attachments, entry.description];
      return findLinks({ type: 'anatomy', id: entry.id }, texts, ['anatomy', 'test', 'pathology']);
    }),
    ...content.pathologies.flatMap(({ entry: { id, summary, causes } }) =>
      findLinks({ type: 'pathology', id }, [summary, ...causes], ['anatomy']),
    ),
    ...content.tests.flatMap(({ entry: { id, summary, interpretation } }) =>
      findLinks({ type: 'test', id }, [summary, interpretation], ['anatomy']),
    ),
    ...content.exercises.flatMap(({ entry: { id, name, indication } }) =>
      findLinks({ type: 'exercise', id }, [name, indication], ['anatomy']),
    ),
    ...content.glossary.flatMap(({ entry: { id, definition } }) =>
      findLinks(
        { type: 'glossary', id },
        [definition],
        ['glossary', 'anatomy', 'test', 'scale', 'pathology'],
      ),
    ),
  ];
}

/**
 * Returns the topics with links in their text, the `links` of every mention in the content, and
 * among them the `subjectLinks` between a topic and the entries that its title names.
 */
export function linkMentions(content: Content) {
  const findMentions = createMentionFinder(listNamedItems(content));
  const subjectLinks: Link[] = [];
  const bodyLinks: Link[] = [];

  const topics = content.topics.map(({ file, entry }) => {
    const topic: ItemReference = { type: 'topic', id: entry.id };
    const { body, subjects, targets } = linkTopic(entry, findMentions);
    subjectLinks.push(...subjects.map((subject): Link => [topic, subject]));
    bodyLinks.push(...targets.map((target): Link => [topic, target]));
    return { file, entry: { ...entry, body } };
  });
  return {
    topics,
    subjectLinks,
    links: [...listEntryLinks(content, findMentions), ...subjectLinks, ...bodyLinks],
  };
}
