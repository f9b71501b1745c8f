import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { Chips, Stack, TextInput } from '../../ui';

export const TAG_NAMES = ['subject', 'chapter'] as const;
type TagName = (typeof TAG_NAMES)[number];

/** The bank's subjects, and the chapters of `subject`, or of every subject when it is empty. */
export function useUsedTags(workspaceId: string, subject: string): Record<TagName, string[]> {
  const tags = useApiQuery('questions.listTags', { workspaceId }).data ?? [];
  const subjectTags = tags.filter((tag) => subject === '' || tag.subject === subject);
  return {
    subject: [...new Set(tags.map((tag) => tag.subject))].filter(Boolean),
    chapter: [...new Set(subjectTags.map((tag) => tag.chapter))].filter(Boolean),
  };
}

type TagBindings = Record<TagName, { value?: string; onChange: (value: string) => void; error?: string }>;

/** Text fields for the subject and the chapter, with those already in the bank one tap away. */
export function TagInputs({ workspaceId, ...bindings }: TagBindings & { workspaceId: string }) {
  const t = useTranslate();
  const usedTags = useUsedTags(workspaceId, bindings.subject.value ?? '');
  return TAG_NAMES.map((name) => {
    const { value = '', onChange, error } = bindings[name];
    const label = t(`questions.${name}`);
    const options = usedTags[name].map((tag) => ({ value: tag, label: tag }));
    return (
      <Stack key={name} gap="xs">
        <TextInput label={label} value={value} onChangeText={onChange} error={error} isOptional />
        {options.length > 0 && (
          <Chips scrolls label={label} options={options} value={value} onChange={onChange} />
        )}
      </Stack>
    );
  });
}
