import { importFieldSchema, type ImportField, type ImportPreview } from '@tuition/core/imports';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { Badge, Icon, ListRow, RowGroup, Section, Sheet, Text } from '../../ui';

const FIELD_CHOICES = [null, ...importFieldSchema.options];

interface ColumnsSectionProps {
  columns: ImportPreview['columns'];
  onChangeFields: (fields: (ImportField | null)[]) => void;
}

export function ColumnsSection({ columns, onChangeFields }: ColumnsSectionProps) {
  const t = useTranslate();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getTitle = (index: number) => columns[index]?.title || t('imports.column', { number: index + 1 });
  const getFieldLabel = (field: ImportField | null) =>
    t(field ? `students.fields.${field}` : 'imports.skipColumn');

  function assignField(chosenField: ImportField | null) {
    // A field belongs to one column, so the column that had it loses it.
    const otherFields = columns.map(({ field }) => (field === chosenField ? null : field));
    onChangeFields(otherFields.map((field, index) => (index === editedIndex ? chosenField : field)));
    setEditedIndex(null);
  }

  return (
    <Section title={t('imports.columns')}>
      <Text variant="caption">{t('imports.columnsIntro')}</Text>
      <RowGroup>
        {columns.map(({ example, field, isAadhaar }, index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            subtitle={example}
            trailing={
              <Badge
                tone={field ? 'brand' : 'muted'}
                label={isAadhaar ? t('imports.aadhaarColumn') : getFieldLabel(field)}
              />
            }
            onPress={isAadhaar ? undefined : () => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <Sheet isFlush title={getTitle(editedIndex)} onClose={() => setEditedIndex(null)}>
          {FIELD_CHOICES.map((field) => (
            <ListRow
              key={String(field)}
              title={getFieldLabel(field)}
              trailing={field === columns[editedIndex]?.field && <Icon icon={Check} color="brand" />}
              onPress={() => assignField(field)}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
