import type { ItemReference } from '@plinth/domain/content/vocabulary';
import { parseItemLink } from '@plinth/domain/reader/markdown';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { Linking, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { EntryPreviewSheet } from '@/components/library/EntryPreviewSheet';
import { useAccount } from '@/lib/account/context';
import { getTopicHref } from '@/lib/navigation';
import { usePalette } from '@/lib/theme/ThemeScope';
import { LinkHandlerContext } from './markdown/MarkdownContent';
import { createTypography, TypographyContext } from './markdown/typography';

interface ReadingEnvironmentProps extends PropsWithChildren {
  /** The open topic. A topic opened by one of its links offers a way back to it. */
  topicId?: string;
  maxPageWidth?: number;
}

/** Provides the typography, the link handler and the Library preview that topic text needs. */
export function ReadingEnvironment({
  topicId,
  maxPageWidth = Infinity,
  children,
}: ReadingEnvironmentProps) {
  const palette = usePalette();
  const fontSize = useStore(useAccount().preferences, (preferences) => preferences.fontSize);
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const pageWidth = Math.min(maxPageWidth, width - left - right);
  const typography = useMemo(
    () => createTypography({ palette, fontSize, fontScale, pageWidth }),
    [palette, fontSize, fontScale, pageWidth],
  );

  // `item` outlives `isOpen`, so the sheet keeps its content while it slides out.
  const [preview, setPreview] = useState<{ item: ItemReference; isOpen: boolean }>();
  const handleLinkPress = useCallback(
    (href: string) => {
      const item = parseItemLink(href);
      if (item?.type === 'topic') router.navigate(getTopicHref(item.id, { from: topicId }));
      else if (item) setPreview({ item, isOpen: true });
      else if (href.startsWith('https:')) void Linking.openURL(href);
    },
    [topicId],
  );

  return (
    <TypographyContext value={typography}>
      <LinkHandlerContext value={handleLinkPress}>{children}</LinkHandlerContext>
      {preview && (
        <EntryPreviewSheet {...preview} onClose={() => setPreview({ ...preview, isOpen: false })} />
      )}
    </TypographyContext>
  );
}
