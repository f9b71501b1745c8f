import { MIME_TYPES_BY_FORMAT, spreadsheetFormatSchema, type SpreadsheetFormat } from '@tuition/core/common';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useApiQuery, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useShareDownload } from '../../offline';
import {
  Button,
  createStyles,
  DataList,
  EmptyState,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  useIsWideLayout,
} from '../../ui';
import { GradebookHeader, GradebookRow } from './GradebookRows';

const PHONE_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 8;
const WINDOW_WIDTH_PER_COLUMN = 160;

export default function GradebookScreen({ params }: ScreenProps<'Gradebook'>) {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const shareDownload = useShareDownload();
  const isWide = useIsWideLayout();
  const fittingColumnCount = Math.floor(useWindowDimensions().width / WINDOW_WIDTH_PER_COLUMN);
  const columnCount = isWide ? Math.min(MAX_COLUMN_COUNT, fittingColumnCount) : PHONE_COLUMN_COUNT;
  const [columnOffset, setColumnOffset] = useState(0);
  const { data: batch } = useApiQuery('batches.get', params);
  const query = usePagedQuery(
    'marks.getGradebook',
    { ...params, columnOffset, columnCount },
    { keepsPreviousData: true },
  );
  const gradebook = query.data;
  const hasNoItems = gradebook?.columns.length === 0 && columnOffset === 0;

  function exportGradebook(format: SpreadsheetFormat) {
    const file = { name: `${t('marks.gradebook')}.${format}`, mime: MIME_TYPES_BY_FORMAT[format] };
    return shareDownload('marks.exportGradebook', { ...params, format }, file);
  }

  const header = (
    <View style={isWide && styles.wideHeader}>
      {(columnOffset > 0 || gradebook?.hasOlderColumns) && (
        <Row justify="flex-end" style={styles.pager}>
          <Stack fills role="status" style={styles.pagerStatus}>
            {query.isPlaceholderData && (
              <Text variant="caption">{t(query.isPaused ? 'offline.notSavedTitle' : 'common.loading')}</Text>
            )}
          </Stack>
          <Button
            variant="text"
            label={t('marks.newer')}
            isDisabled={columnOffset === 0}
            onPress={() => setColumnOffset(Math.max(0, columnOffset - columnCount))}
          />
          <Button
            variant="text"
            label={t('marks.older')}
            isDisabled={!gradebook?.hasOlderColumns || query.isPlaceholderData}
            onPress={() => setColumnOffset(columnOffset + columnCount)}
          />
        </Row>
      )}
      {gradebook && (
        <GradebookHeader
          columns={gradebook.columns}
          onOpenColumn={({ id, answerMode }) =>
            navigation.navigate(answerMode === 'questions' ? 'Exam' : 'Content', { ...params, contentId: id })
          }
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('marks.gradebook')}
      subtitle={batch?.title}
      menu={spreadsheetFormatSchema.options.map((format) => ({
        label: t(`marks.exportFormats.${format}`),
        icon: Download,
        onPress: () => exportGradebook(format),
      }))}
      mainAction={{
        label: t('marks.addPaperTest'),
        icon: Plus,
        onPress: () => navigation.navigate('NewContent', { ...params, preset: 'paperTest' }),
      }}
    >
      {hasNoItems ? (
        <EmptyState icon={Table} title={t('marks.emptyTitle')} message={t('marks.emptyGradebookMessage')} />
      ) : (
        <>
          {header}
          <DataList
            query={query}
            empty={{ icon: Users, title: t('marks.noStudentsTitle'), message: t('marks.noStudentsMessage') }}
            renderRow={(row) => (
              <GradebookRow
                row={row}
                onPress={() =>
                  navigation.navigate('Student', {
                    workspaceId: params.workspaceId,
                    studentId: row.id,
                    section: 'marks',
                  })
                }
              />
            )}
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  pager: { paddingHorizontal: spacing.sm },
  pagerStatus: { paddingLeft: spacing.sm },
  // The header stays in view above the list, and covers the gap that a wide list leaves above its first row.
  wideHeader: { marginHorizontal: spacing.lg, marginBottom: -spacing.lg, zIndex: 1 },
}));
