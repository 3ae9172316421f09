import type { TextStyle } from 'react-native';
import { FONTS, RADII, type Palette } from '@/constants/theme';
import { createRequiredContext } from '@/lib/create-required-context';
import { estimateLongestWordEm } from './text-width';

const PAGE_MARGIN = 20;
/** About 70 characters of the reading typeface. */
const MAX_LINE_LENGTH_EM = 34;

interface TypographyOptions {
  palette: Palette;
  fontSize: number;
  /** The system's text size multiplier. */
  fontScale: number;
  pageWidth: number;
}

export function createTypography({ palette, fontSize, fontScale, pageWidth }: TypographyOptions) {
  const scaleEm = (em: number) => Math.round(fontSize * em);
  const createFont = (fontFamily: string, sizeEm: number, lineHeightRatio: number) => {
    const size = Math.max(12, scaleEm(sizeEm));
    return {
      fontFamily,
      fontSize: size,
      lineHeight: Math.round(size * lineHeightRatio),
      color: palette.ink,
    };
  };
  const columnWidth = Math.min(
    pageWidth - 2 * PAGE_MARGIN,
    scaleEm(MAX_LINE_LENGTH_EM * fontScale),
  );

  const styles = {
    block: { width: columnWidth, alignSelf: 'center', paddingVertical: scaleEm(0.45) },
    stack: { gap: scaleEm(0.45) },
    title: {
      ...createFont(FONTS.heavy, Math.min(1.65, columnWidth / 9 / fontSize), 1.18),
      letterSpacing: -0.6,
    },
    heading2: {
      ...createFont(FONTS.heavy, 1.24, 1.25),
      letterSpacing: -0.3,
      marginTop: scaleEm(0.9),
    },
    heading3: {
      ...createFont(FONTS.bold, 1.02, 1.3),
      color: palette.accent,
      marginTop: scaleEm(0.4),
    },
    body: createFont(FONTS.reading, 1, 1.6),
    caption: { ...createFont(FONTS.regular, 0.76, 1.45), color: palette.muted },
    strong: { fontFamily: FONTS.readingBold },
    emphasis: { fontFamily: FONTS.readingItalic },
    strikethrough: { textDecorationLine: 'line-through' },
    code: { fontFamily: FONTS.regular, backgroundColor: palette.surfaceMuted },
    link: {
      color: palette.accent,
      textDecorationLine: 'underline',
      textDecorationColor: palette.lineStrong,
    },
    match: { backgroundColor: palette.match, color: palette.ink },
    activeMatch: {
      backgroundColor: palette.activeMatch,
      color: palette.ink,
      textDecorationLine: 'underline',
    },
    quote: { borderLeftWidth: 3, borderColor: palette.line, paddingLeft: scaleEm(0.8) },
    rule: { height: 1, backgroundColor: palette.line },
    row: { flexDirection: 'row' },
    listMarker: {
      minWidth: scaleEm(1.3),
      paddingRight: scaleEm(0.3),
      color: palette.info,
      fontFamily: FONTS.readingBold,
    },
    listContent: { flex: 1 },
    tableFrame: {
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: RADII.md,
      overflow: 'hidden',
    },
    tableHead: { backgroundColor: palette.surfaceMuted },
    tableBodyRow: { borderTopWidth: 1, borderColor: palette.line },
    tableText: createFont(FONTS.regular, 0.8, 1.42),
    tableStrong: { fontFamily: FONTS.bold },
  } satisfies Record<string, TextStyle>;

  /** Returns the style `name`, scaled down if the longest word of `text` would break across lines. */
  function getHeadingStyle(name: 'title' | 'heading2' | 'heading3', text: string): TextStyle {
    const style = styles[name];
    const wordWidth = estimateLongestWordEm(text) * style.fontSize * fontScale;
    const scale = Math.min(1, columnWidth / wordWidth);
    return {
      ...style,
      fontSize: Math.floor(style.fontSize * scale),
      lineHeight: Math.round(style.lineHeight * scale),
    };
  }

  return { styles, getHeadingStyle, columnWidth, fontScale, textSize: fontSize * fontScale };
}

export type Typography = ReturnType<typeof createTypography>;

export const [TypographyContext, useTypography] =
  createRequiredContext<Typography>('TypographyContext');
