import type { ReactNode } from 'react';
import { Button, type Action } from './Button';
import { Row, Stack } from './layout';
import { Footer } from './Screen';
import { spacing, useIsWideLayout } from './theme';

/** The content of one of a screen's `Tabs`, with that tab's own main action. */
export function TabPanel({ mainAction, children }: { mainAction?: Action | false; children: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <Stack fills gap="none">
      {isWide && mainAction && (
        <Row style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.lg }}>
          <Button {...mainAction} />
        </Row>
      )}
      <Stack fills gap="none">
        {children}
      </Stack>
      {!isWide && mainAction && (
        <Footer>
          <Button {...mainAction} />
        </Footer>
      )}
    </Stack>
  );
}
