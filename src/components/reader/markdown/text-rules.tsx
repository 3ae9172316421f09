import { Text, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';
import { findTableCell, getCellAlignment } from './table-rules';
import type { TextMarker } from './text-marker';
import type { Typography } from './typography';

function createSpanRule(style: TextStyle, styleInTable = style): RenderFunction {
  return function renderSpan(node, children, parents) {
    return (
      <Text key={node.key} style={findTableCell(parents) ? styleInTable : style}>
        {children}
      </Text>
    );
  };
}

function createBoxRule(style: StyleProp<ViewStyle>): RenderFunction {
  return function renderBox(node, children) {
    return (
      <View key={node.key} style={style}>
        {children}
      </View>
    );
  };
}

export function createTextRules(
  { styles }: Typography,
  { markRun }: TextMarker,
  onLinkPress: (href: string) => void,
): RenderRules {
  const renderChildren: RenderFunction = (_node, children) => children;
  const renderCodeBlock: RenderFunction = (node) => (
    <Text key={node.key} style={[styles.tableText, styles.code]}>
      {markRun(node.content.trimEnd())}
    </Text>
  );
  // Top-level headings are blocks of their own. These rules serve headings inside a callout.
  const headingRules = [1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderChildren]);

  return {
    ...Object.fromEntries(headingRules),
    body: renderChildren,
    paragraph: renderChildren,
    blocklink: renderChildren,
    textgroup(node, children, parents) {
      const cell = findTableCell(parents);
      const style = cell
        ? [styles.tableText, cell.type === 'th' && styles.tableStrong, getCellAlignment(cell)]
        : [styles.body, parents[0]?.type.startsWith('heading') && styles.strong];
      return (
        <Text key={node.key} style={style}>
          {children}
        </Text>
      );
    },
    text: (node, _children, parents) => markRun(node.content, parents),
    softbreak: () => markRun(' '),
    hardbreak: () => null,
    strong: createSpanRule(styles.strong, styles.tableStrong),
    em: createSpanRule(styles.emphasis),
    s: createSpanRule(styles.strikethrough),
    code_inline: (node, _children, parents) => (
      <Text key={node.key} style={styles.code}>
        {markRun(node.content, parents)}
      </Text>
    ),
    code_block: renderCodeBlock,
    fence: renderCodeBlock,
    link: (node, children) => (
      <Text
        key={node.key}
        role="link"
        style={styles.link}
        onPress={() => onLinkPress(node.attributes.href)}
      >
        {children}
      </Text>
    ),
    // Figures are blocks of their own. Any other image is shown as its alt text and never fetched.
    image: (node) => (
      <Text key={node.key} style={styles.caption}>
        {node.attributes.alt}
      </Text>
    ),
    hr: createBoxRule(styles.rule),
    blockquote: createBoxRule([styles.quote, styles.stack]),
    bullet_list: createBoxRule(styles.stack),
    ordered_list: createBoxRule(styles.stack),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.row}>
        <Text style={[styles.body, styles.listMarker]}>
          {list?.type === 'ordered_list'
            ? `${Number(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </Text>
        <View style={[styles.listContent, styles.stack]}>{children}</View>
      </View>
    ),
  };
}
