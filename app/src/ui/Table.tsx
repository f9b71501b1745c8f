import { range } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, spacing, useFontScale } from './theme';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  /** A share of the free width. Defaults to 1. */
  flex?: number;
  /** A fixed width, which replaces `flex`. */
  width?: number;
  /** For figures and buttons. */
  alignsRight?: boolean;
  renderCell: (item: Item) => ReactNode;
  /** Makes the cell's text a link. */
  onPress?: (item: Item) => void;
}

function getCellStyle(
  { flex = 1, width, alignsRight }: Pick<Column<never>, 'flex' | 'width' | 'alignsRight'>,
  fontScale: number,
) {
  return {
    ...(width ? { width: width * fontScale } : { flex }),
    justifyContent: alignsRight ? 'flex-end' : 'flex-start',
  } as const;
}

function CellContent<Item>({ column, item }: { column: Column<Item>; item: Item }) {
  const styles = useStyles();
  const { onPress } = column;
  const value = column.renderCell(item);
  const isText = typeof value === 'string' || typeof value === 'number';
  if (!onPress) return isText ? <Text numberOfLines={2}>{value}</Text> : value;
  return (
    <Touchable
      onPress={() => onPress(item)}
      style={[styles.cell, styles.link, column.alignsRight && styles.rightLink]}
    >
      {isText ? (
        <Text variant="strong" color="brand" numberOfLines={2}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Touchable>
  );
}

function HeaderRow<Item>({ columns }: { columns: Column<Item>[] }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <View
          key={column.title}
          role={column.title ? 'columnheader' : 'cell'}
          style={[styles.cell, getCellStyle(column, fontScale)]}
        >
          <Text variant="label" color="muted">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getRowId(tableId: string, index: number): string {
  return `${tableId}${index}`;
}

interface TableProps<Item> {
  tableId: string;
  columns: Column<Item>[];
}

/** The table and its header row. A virtualised list renders the other rows elsewhere, so it owns them by id. */
export function TableHeader<Item>({ tableId, columns, itemCount }: TableProps<Item> & { itemCount: number }) {
  const rowIds = useMemo(
    () =>
      range(itemCount)
        .map((index) => getRowId(tableId, index))
        .join(' '),
    [tableId, itemCount],
  );
  return (
    <View role="table" aria-rowcount={itemCount + 1} aria-owns={rowIds}>
      <HeaderRow columns={columns} />
    </View>
  );
}

export function TableRow<Item>({
  tableId,
  columns,
  item,
  index,
}: TableProps<Item> & { item: Item; index: number }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View id={getRowId(tableId, index)} role="row" aria-rowindex={index + 2} style={styles.row}>
      {columns.map((column) => (
        <View key={column.title} role="cell" style={[styles.cell, getCellStyle(column, fontScale)]}>
          <CellContent column={column} item={item} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  link: { flex: 1 },
  rightLink: { justifyContent: 'flex-end' },
  header: { minHeight: 40, backgroundColor: colors.mutedTint },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
