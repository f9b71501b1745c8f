import type { Roster } from '@tuition/core/attendance';
import { buildWhatsAppUrl, formatPhone } from '@tuition/core/common';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Button, ListRow, RowGroup, Sheet } from '../../ui';

type Absentee = Roster['students'][number];

interface AbsenceNoticesSheetProps {
  roster: Roster;
  absentees: Absentee[];
  onDone: () => void;
  onClose: () => void;
}

export function AbsenceNoticesSheet({ roster, absentees, onDone, onClose }: AbsenceNoticesSheetProps) {
  const t = useTranslate();
  const { formatDate, formatClockTime } = useFormat();
  const { workspaceName } = useWorkspace();
  const [openedIds, setOpenedIds] = useState<string[]>([]);

  async function openNotice({ id, name, guardianPhone }: Absentee) {
    const message = t('attendance.absenceMessage', {
      student: name,
      batch: roster.batchTitle,
      date: formatDate(roster.time.date),
      time: formatClockTime(roster.time.start),
      workspace: workspaceName,
    });
    await Linking.openURL(buildWhatsAppUrl(guardianPhone ?? null, message));
    setOpenedIds((ids) => [...ids, id]);
  }

  return (
    <Sheet title={t('attendance.tellParents')} onClose={onClose}>
      <RowGroup>
        {absentees.map((absentee) => (
          <ListRow
            key={absentee.id}
            title={absentee.name}
            subtitle={absentee.guardianPhone ? formatPhone(absentee.guardianPhone) : t('attendance.pickChat')}
            controls={
              <Button
                variant="text"
                icon={openedIds.includes(absentee.id) ? Check : MessageCircle}
                label={t('attendance.whatsApp')}
                accessibleLabel={t('attendance.tellParentOf', { name: absentee.name })}
                onPress={() => openNotice(absentee)}
              />
            }
          />
        ))}
      </RowGroup>
      <Button label={t('common.done')} onPress={onDone} />
    </Sheet>
  );
}
