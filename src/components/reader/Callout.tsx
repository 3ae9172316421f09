import type { MarkdownBlock } from '@plinth/domain/reader/document';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';
import { MarkdownContent } from './markdown/MarkdownContent';
import type { BlockMatches } from './markdown/text-marker';
import { useTypography } from './markdown/typography';

const PADDING = 16;
/** Below this column width, long words such as "metacarpophalangeal" need the smaller padding. */
const NARROW_COLUMN_EM = 13;
const NARROW_PADDING = 10;
const BORDER_WIDTH = 1;
const BORDER_ALPHA_HEX = '40';
const EXAM = { label: 'Likely on the exam', icon: GraduationCap, tone: 'warning' } as const;
const CAUTION = { label: 'Caution', icon: TriangleAlert, tone: 'danger' } as const;

interface CalloutProps extends PropsWithChildren {
  block: MarkdownBlock;
  matches?: BlockMatches;
}

export function Callout({ block, matches, children }: CalloutProps) {
  const { label, icon, tone } = block.kind === 'exam' ? EXAM : CAUTION;
  const palette = usePalette();
  const { columnWidth, textSize } = useTypography();
  const padding = columnWidth < NARROW_COLUMN_EM * textSize ? NARROW_PADDING : PADDING;
  const style = {
    gap: 10,
    padding,
    borderRadius: RADII.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: palette[tone] + BORDER_ALPHA_HEX,
    backgroundColor: palette[`${tone}Soft`],
  };
  return (
    <View role="note" style={style}>
      <View className="flex-row items-center gap-2.5">
        <View className="rounded-sm p-1.5" style={{ backgroundColor: palette[tone] }}>
          <Icon icon={icon} color={`${tone}Soft`} size={16} />
        </View>
        <Text variant="overline" color={tone} className="flex-1">
          {label}
        </Text>
      </View>
      <MarkdownContent block={block} matches={matches} inset={2 * (padding + BORDER_WIDTH)} />
      {children}
    </View>
  );
}
