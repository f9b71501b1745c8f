import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { createStyles, RADIUS, spacing } from './theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A bordered, padded surface. */
export function Panel({ children }: { children: ReactNode }) {
  return (
    <Stack gap="md" padding="lg" style={useStyles().panel}>
      {children}
    </Stack>
  );
}

/** A bordered surface with a rule between its few rows. A list that can grow long belongs in `DataList`. */
export function RowGroup({ children, emptyText }: { children: ReactNode; emptyText?: string }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0)
    return emptyText ? (
      <Panel>
        <Text color="muted">{emptyText}</Text>
      </Panel>
    ) : null;
  return (
    <View style={styles.panel}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {action && (
          <View style={styles.sectionAction}>
            <Button variant="text" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.rule },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  sectionAction: { flexShrink: 1, marginVertical: -spacing.md, marginRight: -spacing.sm },
}));
