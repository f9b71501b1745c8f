import { OutboxItemStatus } from '../../offline';
import { Row, Stack, Text } from '../../ui';
import { StoredImage } from '../files';
import type { UnsentPost } from './usePostDraft';

const THUMBNAIL_STYLE = { width: 72 };

export function UnsentPostContent({ item, onEdit }: { item: UnsentPost; onEdit: () => unknown }) {
  const { workspaceId, text } = item.input;
  return (
    <Stack gap="sm">
      {text ? <Text>{text}</Text> : null}
      {item.files.length > 0 && (
        <Row wraps align="flex-start">
          {item.files.map((file) => (
            <Stack key={file.key} style={THUMBNAIL_STYLE}>
              <StoredImage workspaceId={workspaceId} file={file} />
            </Stack>
          ))}
        </Row>
      )}
      <OutboxItemStatus item={item} onEdit={onEdit} />
    </Stack>
  );
}
