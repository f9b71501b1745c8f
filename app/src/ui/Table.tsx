import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, spacing } from './theme';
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

function getCellStyle({
  flex = 1,
  width,
  alignsRight,
}: Pick<Column<never>, 'flex' | 'width' | 'alignsRight'>) {
  return {
    ...(width ? { width } : { flex }),
    justifyContent: alignsRight ? 'flex-end' : 'flex-start',
  } as const;
}

function TableCell<Item>({ column, item }: { column: Column<Item>; item: Item }) {
  const style = [useStyles().cell, getCellStyle(column)];
  const { onPress } = column;
  const value = column.renderCell(item);
  const isText = typeof value === 'string' || typeof value === 'number';
  if (!onPress) return <View style={style}>{isText ? <Text numberOfLines={2}>{value}</Text> : value}</View>;
  return (
    <Touchable onPress={() => onPress(item)} style={style}>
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

export function TableHeader<Item>({ columns }: { columns: Column<Item>[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <View key={column.title} style={[styles.cell, getCellStyle(column)]}>
          <Text variant="label" color="muted">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow<Item>({ columns, item }: { columns: Column<Item>[]; item: Item }) {
  return (
    <View style={useStyles().row}>
      {columns.map((column) => (
        <TableCell key={column.title} column={column} item={item} />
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
  header: { minHeight: 40, backgroundColor: colors.mutedTint },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
