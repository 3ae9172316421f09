import { parseItemLink } from '@plinth/domain/reader/markdown';
import { router } from 'expo-router';
import { useCallback, useMemo, type PropsWithChildren } from 'react';
import { Linking, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/account/context';
import { getItemHref, getTopicHref } from '@/lib/navigation';
import { usePalette } from '@/lib/theme/ThemeScope';
import { LinkHandlerContext } from './markdown/MarkdownContent';
import { createTypography, TypographyContext } from './markdown/typography';

interface ReadingEnvironmentProps extends PropsWithChildren {
  /** The open topic. A topic opened by one of its links offers a way back to it. */
  topicId?: string;
  maxPageWidth?: number;
}

/** Provides the typography and the link handler that topic text needs. */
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

  const handleLinkPress = useCallback(
    (href: string) => {
      const item = parseItemLink(href);
      if (item?.type === 'topic') router.push(getTopicHref(item.id, { from: topicId }));
      else if (item) router.push(getItemHref(item));
      else if (href.startsWith('https:')) void Linking.openURL(href);
    },
    [topicId],
  );

  return (
    <TypographyContext value={typography}>
      <LinkHandlerContext value={handleLinkPress}>{children}</LinkHandlerContext>
    </TypographyContext>
  );
}
