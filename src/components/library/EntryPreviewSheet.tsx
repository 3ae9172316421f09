import type { ItemReference } from '@plinth/domain/content/vocabulary';
import { getCategoryLabel, getTypeLabel } from '@plinth/domain/library/labels';
import { PICTURE_ASPECT_RATIO, type LibrarySummary } from '@plinth/domain/pack/library';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { View } from 'react-native';
import { FavouriteButton } from '@/components/shell/FavouriteButton';
import { PackImage } from '@/components/shell/PackImage';
import { Button, Sheet, Text, type SheetProps } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { useLibraryEntry } from '@/lib/library/queries';
import { getItemHref } from '@/lib/navigation';
import { MuscleFacts } from './entry/AnatomyDetails';
import { Fact } from './entry/DetailParts';
import { ReferralNotice } from './Referral';

/** Shows the catalogue's one-line summary until the details load, and when they cannot. */
function PreviewText({ summary }: { summary: LibrarySummary }) {
  const entry = useLibraryEntry(summary.type, summary.id).data;
  if (!entry) return <Text>{summary.summary}</Text>;
  if ('definition' in entry) return <Text>{entry.definition}</Text>;
  if ('origin' in entry) return <MuscleFacts muscle={entry} />;
  if ('description' in entry) return <Text>{entry.description}</Text>;
  return (
    <>
      <Text>{summary.summary}</Text>
      {'positiveCriteria' in entry && <Fact label="Positive when" value={entry.positiveCriteria} />}
    </>
  );
}

interface EntryPreviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  item: ItemReference;
}

/** The gist of a Library entry, shown over the page that links to it. */
export function EntryPreviewSheet({ item, isOpen, onClose }: EntryPreviewSheetProps) {
  const catalogue = useCatalogue().data;
  const summary = catalogue && findSummary(catalogue, item);

  function openEntry(): void {
    onClose();
    router.navigate(getItemHref(item));
  }

  return (
    <Sheet title={summary?.title ?? 'Library'} isOpen={isOpen} onClose={onClose}>
      {summary && (
        <View className="gap-3">
          <Text variant="overline" color="info">
            {compact([getTypeLabel(summary), getCategoryLabel(summary)]).join(' · ')}
          </Text>
          <ReferralNotice referral={summary.referral} />
          {summary.thumbnail ? (
            <View className="w-56 self-center">
              <PackImage
                path={summary.thumbnail}
                aspectRatio={PICTURE_ASPECT_RATIO}
                label={`Drawing: ${summary.title}`}
              />
            </View>
          ) : null}
          <PreviewText summary={summary} />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          label="Open full entry"
          onPress={openEntry}
          className="flex-1"
        />
        {summary && <FavouriteButton item={item} title={summary.title} />}
      </View>
    </Sheet>
  );
}
