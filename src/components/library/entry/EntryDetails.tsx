import type { ItemType } from '@plinth/domain/content/vocabulary';
import type { LibraryEntryByType, LibraryType } from '@plinth/domain/pack/library';
import type { ComponentType } from 'react';
import { NotFoundState } from '@/components/shell/NotFound';
import { Card, QueryState, Text } from '@/components/ui';
import { useLibraryEntry } from '@/lib/library/queries';
import { ItemLinks } from '../ItemLinks';
import { AnatomyDetails } from './AnatomyDetails';
import { ExerciseDetails } from './ExerciseDetails';
import { PathologyDetails } from './PathologyDetails';
import { ScaleDetails } from './ScaleDetails';
import { TestDetails } from './TestDetails';

type DetailsComponent<Type extends LibraryType> = ComponentType<{
  entry: LibraryEntryByType[Type];
}>;

function GlossaryDetails({ entry }: { entry: LibraryEntryByType['glossary'] }) {
  return (
    <Card>
      <Text>{entry.definition}</Text>
    </Card>
  );
}

const DETAILS_COMPONENTS: { [Type in LibraryType]: DetailsComponent<Type> } = {
  test: TestDetails,
  scale: ScaleDetails,
  pathology: PathologyDetails,
  anatomy: AnatomyDetails,
  exercise: ExerciseDetails,
  glossary: GlossaryDetails,
};

/** In display order. */
const RELATED_TITLES: Record<ItemType, string> = {
  pathology: 'Related pathologies',
  test: 'Tests',
  scale: 'Scales',
  exercise: 'Exercises',
  anatomy: 'Related anatomy',
  glossary: 'Related terms',
  topic: 'In the Summaries',
};

const PATHOLOGY_EXERCISES_CAPTION =
  'For use after diagnosis, and after medical clearance where that is needed.';

interface EntryDetailsProps<Type> {
  type: Type;
  id: string;
  /** The catalogue's line, shown when the details cannot be loaded. */
  summary: string;
}

/** The body of an entry and its cross-links. */
export function EntryDetails<Type extends LibraryType>({
  type,
  id,
  summary,
}: EntryDetailsProps<Type>) {
  const query = useLibraryEntry(type, id);
  const Details: DetailsComponent<Type> = DETAILS_COMPONENTS[type];
  return (
    <>
      {query.isLoadingError && <Text>{summary}</Text>}
      <QueryState
        query={query}
        className=""
        offlineHint="The rest of this entry is not on your phone yet."
      >
        {(entry) =>
          entry ? (
            <>
              <Details entry={entry} />
              {Object.entries(RELATED_TITLES).map(([relatedType, title]) => (
                <ItemLinks
                  key={relatedType}
                  title={title}
                  caption={
                    type === 'pathology' && relatedType === 'exercise'
                      ? PATHOLOGY_EXERCISES_CAPTION
                      : undefined
                  }
                  items={entry.related.filter((item) => item.type === relatedType)}
                />
              ))}
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryState>
    </>
  );
}
