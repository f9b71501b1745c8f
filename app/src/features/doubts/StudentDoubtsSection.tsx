import { useIsFocused } from '@react-navigation/native';
import type { StudentBatchParams } from '@tuition/core/common';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiQuery, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useOutboxItems } from '../../offline';
import { Chips, DataList, EmptyState, Panel, ScrollBody, TabPanel } from '../../ui';
import { DoubtRow } from './DoubtRow';
import { UnsentPostContent } from './UnsentPostContent';
import { useDoubtDraft, type UnsentPost } from './usePostDraft';

const ASKED_BY_VALUES = ['anyone', 'me'] as const;

function UnsentDoubt({ params, item }: { params: StudentBatchParams; item: UnsentPost }) {
  const navigation = useAppNavigation();
  const { restorePost } = useDoubtDraft(params);

  async function editDoubt() {
    await restorePost(item);
    navigation.navigate('AskDoubt', params);
  }
  return (
    <Panel>
      <UnsentPostContent item={item} onEdit={editDoubt} />
    </Panel>
  );
}

export default function StudentDoubtsSection({ params }: { params: StudentBatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [askedBy, setAskedBy] = useState<(typeof ASKED_BY_VALUES)[number]>('anyone');
  const isLocked = useApiQuery('batches.getForStudent', params).data?.status === 'expired';
  const query = usePagedQuery('doubts.listForStudent', { ...params, askedBy });
  // Part of the key, so that each row reloads the draft that the Ask screen may have changed meanwhile.
  const isFocused = useIsFocused();
  const unsentDoubts = useOutboxItems('doubts.ask')
    .filter(({ input }) => input.batchId === params.batchId && input.studentId === params.studentId)
    .map((item) => <UnsentDoubt key={`${item.id}:${isFocused}`} params={params} item={item} />);

  if (isLocked) {
    return (
      <ScrollBody>
        {unsentDoubts}
        <EmptyState icon={Lock} title={t('doubts.lockedTitle')} />
      </ScrollBody>
    );
  }
  return (
    <TabPanel
      mainAction={{
        label: t('doubts.ask'),
        icon: Plus,
        onPress: () => navigation.navigate('AskDoubt', params),
      }}
    >
      <DataList
        query={query}
        header={
          <>
            <Chips
              label={t('doubts.askedBy')}
              options={ASKED_BY_VALUES.map((value) => ({
                value,
                label: t(`doubts.askedByOptions.${value}`),
              }))}
              value={askedBy}
              onChange={setAskedBy}
            />
            {unsentDoubts}
          </>
        }
        empty={{
          icon: MessagesSquare,
          title: t(unsentDoubts.length > 0 ? 'doubts.noOtherDoubts' : 'doubts.emptyTitle'),
          message: t('doubts.emptyStudentMessage'),
        }}
        renderRow={(doubt) => (
          <DoubtRow
            doubt={doubt}
            onPress={() => navigation.navigate('StudentDoubt', { ...params, doubtId: doubt.id })}
          />
        )}
      />
    </TabPanel>
  );
}
