import type { ContentSummary } from '@tuition/core/classwork';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useFormat, useTranslate } from '../../i18n';
import { joinDetails, ListRow } from '../../ui';

const ICONS_BY_TYPE = { material: BookOpen, dpp: ListChecks, assignment: NotebookPen, test: ClipboardCheck };

export function ContentRow({
  content,
  subject,
  trailing,
  onPress,
}: {
  content: ContentSummary;
  subject?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  const t = useTranslate();
  const { formatDateTime, formatRelativeDay } = useFormat();
  const dateText = content.dueAt
    ? t('content.due', { time: formatDateTime(content.dueAt) })
    : formatRelativeDay(content.publishedAt);
  const scheduleText =
    content.state === 'scheduled' && t('content.publishesAt', { time: formatDateTime(content.publishedAt) });
  return (
    <ListRow
      icon={ICONS_BY_TYPE[content.type]}
      title={content.title}
      subtitle={joinDetails(subject, t(`content.types.${content.type}`), scheduleText || dateText)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
