import type { ImportPreview } from '@tuition/core/imports';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { Button, joinDetails, ListRow, RowGroup, Section, Text } from '../../ui';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

export function ProblemsSection({ preview: { problems, summary } }: { preview: ImportPreview }) {
  const t = useTranslate();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  if (problems.length === 0) return null;
  return (
    <Section title={t('imports.problemRows', { count: summary.problemRowCount })}>
      <Text variant="caption">{t('imports.problemsHint')}</Text>
      <RowGroup>
        {problems.slice(0, shownCount).map(({ rowNumber, name, message }, index) => (
          <ListRow key={index} title={joinDetails(t('imports.row', { rowNumber }), name)}>
            <Text variant="caption" color="danger">
              {t(message.key, message.params)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      {problems.length > shownCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
