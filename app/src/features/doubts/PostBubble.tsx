import type { Post } from '@tuition/core/doubts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, createStyles, RADIUS, Row, spacing, Stack, Text } from '../../ui';
import { AttachmentList } from '../files';

export function Bubble({ isMine, children }: { isMine: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={[styles.bubble, isMine && styles.ownBubble]}>
      {children}
    </Stack>
  );
}

export function PostBubble({
  workspaceId,
  post,
  menu,
}: {
  workspaceId: string;
  post: Post;
  menu?: ReactNode;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  return (
    <Bubble isMine={post.isMine}>
      <Row>
        <Row fills wraps>
          <Text variant="label">{post.isMine ? t('doubts.you') : post.authorName}</Text>
          {post.isFromStaff && !post.isMine && <Badge tone="brand" label={t('doubts.tutor')} />}
        </Row>
        {menu ? <View style={styles.menu}>{menu}</View> : null}
      </Row>
      {post.text ? <Text selectable>{post.text}</Text> : null}
      {post.files.length > 0 && (
        <AttachmentList workspaceId={workspaceId} files={post.files} pictureHeight={200} />
      )}
      <Text variant="caption" align="right">
        {formatDateTime(post.createdAt)}
      </Text>
    </Bubble>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    width: '88%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: colors.brandTint },
  menu: { margin: -spacing.md },
}));
