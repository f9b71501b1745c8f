import { useTranslate } from '../../i18n';
import { Panel, Stack, Text } from '../../ui';

/** The public address that the store listings give for deleting an account. */
export const DELETE_ACCOUNT_PATH = 'delete-account';

const EFFECTS = ['now', 'erased', 'kept'] as const;

export function DeletionSummary() {
  const t = useTranslate();
  return (
    <Panel>
      {EFFECTS.map((effect) => (
        <Stack key={effect} gap="none">
          <Text variant="strong">{t(`account.deletion.${effect}`)}</Text>
          <Text color="muted">{t(`account.deletion.${effect}Detail`)}</Text>
        </Stack>
      ))}
    </Panel>
  );
}
