import { OutboxItemStatus } from '../../offline';
import { Stack, Text } from '../../ui';
import { AttachmentList } from '../files';
import type { UnsentPost } from './usePostDraft';

export function UnsentPostContent({ item, onEdit }: { item: UnsentPost; onEdit: () => unknown }) {
  const { workspaceId, text } = item.input;
  return (
    <Stack gap="sm">
      {text ? <Text>{text}</Text> : null}
      {item.files.length > 0 && (
        <AttachmentList workspaceId={workspaceId} files={item.files} pictureHeight={120} />
      )}
      <OutboxItemStatus item={item} onEdit={onEdit} />
    </Stack>
  );
}
