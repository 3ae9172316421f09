import { memoize } from 'es-toolkit/function';
import { sum } from 'es-toolkit/math';
import { View, type TextStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { CELL_PADDING, computeColumnWidths } from './table-layout';
import { TableFrame } from './TableFrame';
import type { TextMarker } from './text-marker';
import type { Typography } from './typography';

const FRAME_BORDER_WIDTH = 1;

function extractText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(extractText).join('') : (node.content ?? '');
}

function listRows(table: ASTNode): ASTNode[] {
  return table.children.flatMap((rowGroup) => rowGroup.children);
}

export function findTableCell(parents: ASTNode[]): ASTNode | undefined {
  return parents.find(({ type }) => type === 'td' || type === 'th');
}

/** markdown-it gives a column's alignment as the attribute `style="text-align:right"`. */
export function getCellAlignment(cell: ASTNode): TextStyle {
  return { textAlign: cell.attributes.style?.split(':')[1] ?? 'left' };
}

export function createTableRules(
  { styles, fontScale }: Typography,
  width: number,
  marker: TextMarker,
): RenderRules {
  const innerWidth = width - 2 * FRAME_BORDER_WIDTH;
  const getColumnWidths = memoize((table: ASTNode) => {
    const rows = listRows(table).map((row) => row.children.map(extractText));
    return computeColumnWidths(rows, styles.tableText.fontSize * fontScale, innerWidth);
  });

  const renderCell: RenderFunction = (node, children, parents) => {
    const table = parents.find(({ type }) => type === 'table');
    const style = { width: table && getColumnWidths(table)[node.index], padding: CELL_PADDING };
    return (
      <View key={node.key} role={node.type === 'th' ? 'columnheader' : 'cell'} style={style}>
        {children}
      </View>
    );
  };

  return {
    table(node, children) {
      const columnWidths = getColumnWidths(node);
      const activeColumnIndex = findTableCell(marker.getActiveParents())?.index ?? 0;
      return (
        <TableFrame
          key={node.key}
          isScrollable={sum(columnWidths) > innerWidth + 1}
          scrollX={sum(columnWidths.slice(0, activeColumnIndex))}
        >
          {children}
        </TableFrame>
      );
    },
    thead: (_node, children) => children,
    tbody: (_node, children) => children,
    tr: (node, children, [rowGroup]) => (
      <View
        key={node.key}
        role="row"
        style={[styles.row, rowGroup?.type === 'thead' ? styles.tableHead : styles.tableBodyRow]}
      >
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,
  };
}
