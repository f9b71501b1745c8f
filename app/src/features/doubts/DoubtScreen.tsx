import type { DoubtParams, DoubtThread } from '@tuition/core/doubts';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Badge, Button, createStyles, Row, Screen, spacing, TOUCH_TARGET_SIZE, useConfirm } from '../../ui';
import { useMarkPathRead } from '../notifications';
import { DraftQueryView } from '../offline';
import { buildThreadPath } from './buildThreadPath';
import { DoubtStatusBadge } from './DoubtStatusBadge';
import { ThreadView } from './ThreadView';
import { buildReplyDraftName } from './usePostDraft';

function canManageDoubt({ studentId }: DoubtParams, thread: DoubtThread): boolean {
  return studentId === undefined || thread.question.isMine;
}

function StatusBar({ params, thread }: { params: DoubtParams; thread: DoubtThread }) {
  const t = useTranslate();
  const styles = useStyles();
  const setResolved = useApiWrite('doubts.setResolved');
  const isResolved = thread.status === 'resolved';
  return (
    <Row wraps justify="space-between" style={styles.statusBar}>
      <Row style={styles.badges}>
        <DoubtStatusBadge status={thread.status} />
        {thread.isPrivate && <Badge label={t('doubts.private')} />}
      </Row>
      {canManageDoubt(params, thread) && (
        <Button
          variant="text"
          icon={isResolved ? RotateCcw : Check}
          label={t(isResolved ? 'doubts.reopen' : 'doubts.resolve')}
          onPress={() => setResolved({ ...params, isResolved: !isResolved })}
        />
      )}
    </Row>
  );
}

/** One doubt and its replies, for staff and for students. */
export default function DoubtScreen({ params }: { params: DoubtParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const query = useApiQuery('doubts.getThread', params);
  const deleteDoubt = useApiWrite('doubts.delete');
  const canDelete = query.data !== undefined && canManageDoubt(params, query.data);
  useMarkPathRead(buildThreadPath(params));

  async function confirmDeletion() {
    const request = {
      title: t('doubts.delete'),
      message: t('doubts.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirmAction(request))) return;
    await deleteDoubt(params);
    navigation.goBack();
  }

  return (
    <Screen
      width="narrow"
      title={t('doubts.doubt')}
      subtitle={query.data?.batchTitle}
      menu={[
        canDelete && {
          label: t('doubts.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      tabs={query.data && <StatusBar params={params} thread={query.data} />}
    >
      <DraftQueryView query={query} draftName={buildReplyDraftName(params)}>
        {(thread) => <ThreadView params={params} thread={thread} />}
      </DraftQueryView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  statusBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  badges: { minHeight: TOUCH_TARGET_SIZE },
}));
