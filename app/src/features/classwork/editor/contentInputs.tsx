import { MAX_VIDEO_COUNT, type ContentFields } from '@tuition/core/classwork';
import type { BatchParams } from '@tuition/core/common';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useApiQuery } from '../../../api';
import { TextField, useFieldBinding, type ZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import {
  Button,
  Chips,
  FieldFrame,
  MIN_SEARCHABLE_ROW_COUNT,
  MultiChips,
  Notice,
  Row,
  Stack,
  Text,
  useListSearch,
} from '../../../ui';
import type { ContentFormValues } from './formValues';

interface InputProps {
  form: ZodForm<ContentFormValues, ContentFields>;
  params: BatchParams;
}

/** A text field, with the batch's existing topics one tap away. */
export function TopicField({ form, params }: InputProps) {
  const t = useTranslate();
  const topics = useApiQuery('content.listTopics', params).data ?? [];
  const { value = '', onChange } = useFieldBinding(form, 'topic');
  return (
    <Stack gap="xs">
      <TextField form={form} name="topic" label={t('content.topic')} isOptional />
      {topics.length > 0 && (
        <Chips
          scrolls
          label={t('content.usedTopics')}
          options={topics.map((topic) => ({ value: topic, label: topic }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}

export function VideoLinksField({ form }: Pick<InputProps, 'form'>) {
  const t = useTranslate();
  const videoUrls = form.watch('videoUrls') ?? [];
  const listError = form.formState.errors.videoUrls?.message;
  return (
    <Stack gap="sm">
      {videoUrls.map((_url, index) => (
        <TextField
          key={index}
          form={form}
          name={`videoUrls.${index}`}
          label={t('content.videoLink', { number: index + 1 })}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
      ))}
      {listError !== undefined && <Notice tone="danger" text={listError} />}
      {videoUrls.length < MAX_VIDEO_COUNT && (
        <Row>
          <Button
            variant="text"
            icon={CirclePlay}
            label={t('content.addVideoLink')}
            onPress={() => form.setValue('videoUrls', [...videoUrls, ''])}
          />
        </Row>
      )}
    </Stack>
  );
}

export function OtherBatchesField({ form, params: { workspaceId, batchId } }: InputProps) {
  const t = useTranslate();
  const batches = useApiQuery('batches.list', { workspaceId, state: 'running' }).data ?? [];
  const { value = [], onChange, error } = useFieldBinding(form, 'otherBatchIds');
  const options = batches
    .filter(({ id }) => id !== batchId)
    .map(({ id, title }) => ({ value: id, label: title }));
  const { matchingItems = [], searchInput, noMatchState } = useListSearch(options, (option) => option.label);
  if (options.length === 0) return null;
  const firstMatches = matchingItems.slice(0, MIN_SEARCHABLE_ROW_COUNT);
  const visibleOptions = options.filter(
    (option) => firstMatches.includes(option) || value.includes(option.value),
  );
  const label = t('content.otherBatches');
  return (
    <FieldFrame label={label} hint={t('content.otherBatchesHint')} error={error} isOptional>
      {searchInput}
      <MultiChips label={label} options={visibleOptions} values={value} onChange={onChange} />
      {noMatchState && <Text color="muted">{noMatchState.title}</Text>}
    </FieldFrame>
  );
}
