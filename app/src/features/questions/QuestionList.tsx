import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Library from 'lucide-react-native/icons/library';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { usePagedQuery, type PageItem } from '../../api';
import { useTranslate } from '../../i18n';
import {
  Chips,
  createStyles,
  DataList,
  Icon,
  joinDetails,
  SearchInput,
  spacing,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import { RichText } from '../richText';
import { TAG_NAMES, useUsedTags } from './TagInputs';

const PREVIEW_BLOCK_COUNT = 2;
const ALL_TAGS_KEYS = { subject: 'questions.allSubjects', chapter: 'questions.allChapters' } as const;

interface QuestionListProps {
  workspaceId: string;
  /** Turns the rows into checkboxes. */
  selectedIds?: string[];
  header?: ReactNode;
  onPressQuestion: (questionId: string) => void;
}

export function QuestionList({ workspaceId, selectedIds, header, onPressQuestion }: QuestionListProps) {
  const t = useTranslate();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [tags, setTags] = useState({ subject: '', chapter: '' });
  const usedTags = useUsedTags(workspaceId, tags.subject);
  const query = usePagedQuery(
    'questions.list',
    { workspaceId, search, ...tags },
    { keepsPreviousData: true },
  );

  function renderRow({ id, kind, subject, chapter, textBlocks }: PageItem<'questions.list'>) {
    const isSelected = selectedIds?.includes(id);
    return (
      <Touchable
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPressQuestion(id)}
        style={styles.row}
      >
        {selectedIds && (
          <Icon icon={isSelected ? SquareCheck : Square} color={isSelected ? 'brand' : 'muted'} size={24} />
        )}
        <Stack fills gap="xs">
          <RichText blocks={textBlocks.slice(0, PREVIEW_BLOCK_COUNT)} />
          <Text variant="caption">{joinDetails(t(`questions.kinds.${kind}`), subject, chapter)}</Text>
        </Stack>
        {!selectedIds && <Icon icon={ChevronRight} />}
      </Touchable>
    );
  }

  return (
    <DataList
      query={query}
      renderRow={renderRow}
      empty={{ icon: Library, title: t('questions.emptyTitle'), message: t('questions.emptyMessage') }}
      header={
        <Stack gap="sm">
          {header}
          <SearchInput label={t('questions.search')} onSearch={setSearch} />
          {TAG_NAMES.filter((name) => usedTags[name].length > 0).map((name) => (
            <Chips
              key={name}
              scrolls
              label={t(`questions.${name}`)}
              options={['', ...usedTags[name]].map((value) => ({
                value,
                label: value || t(ALL_TAGS_KEYS[name]),
              }))}
              value={tags[name]}
              onChange={(value) => setTags({ ...tags, chapter: '', [name]: value })}
            />
          ))}
        </Stack>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
}));
