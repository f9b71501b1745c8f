import { formatFileSize } from '@tuition/core/files';
import { useState } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Button, Chips, ErrorNotice, Notice, QueryView, Sheet, Stack, Text, useFeedback } from '../../ui';

const AGE_OPTIONS_MONTHS = [3, 6, 12];
const DEFAULT_AGE_MONTHS = 6;

export function FreeSpaceSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const { workspaceId } = useWorkspace();
  const [ageMonths, setAgeMonths] = useState(DEFAULT_AGE_MONTHS);
  const [failure, setFailure] = useState<unknown>(null);
  const totalsQuery = useApiQuery('files.measureOldUploads', { workspaceId, ageMonths });
  const deleteOldUploads = useApiWrite('files.deleteOldUploads');

  async function freeSpace() {
    let freedBytes = 0;
    let hasMore = true;
    while (hasMore) {
      const result = await deleteOldUploads({ workspaceId, ageMonths });
      freedBytes += result.sizeBytes;
      hasMore = result.hasMore;
    }
    onClose();
    showToast(t('files.freed', { size: formatFileSize(freedBytes) }));
  }

  return (
    <Sheet title={t('files.freeSpace')} onClose={onClose}>
      <Text>{t('files.freeSpaceIntro')}</Text>
      <Stack gap="none">
        <Text variant="label">{t('files.olderThan')}</Text>
        <Chips
          label={t('files.olderThan')}
          options={AGE_OPTIONS_MONTHS.map((count) => ({
            value: count,
            label: t('files.monthCount', { count }),
          }))}
          value={ageMonths}
          onChange={setAgeMonths}
        />
      </Stack>
      <ErrorNotice error={failure} />
      <QueryView query={totalsQuery}>
        {({ fileCount, sizeBytes }) =>
          fileCount === 0 ? (
            <Notice text={t('files.nothingToFree')} />
          ) : (
            <Button
              variant="danger"
              label={t('files.deleteOldUploads', { count: fileCount, size: formatFileSize(sizeBytes) })}
              onPress={() => freeSpace().catch(setFailure)}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
