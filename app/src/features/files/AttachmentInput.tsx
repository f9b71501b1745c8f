import { formatFileSize, MAX_ATTACHMENT_COUNT } from '@tuition/core/files';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../api';
import { useTranslate } from '../../i18n';
import { useReleaseFiles } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import type { PickedFile } from '../../ports/FilePicker';
import { IconButton, ListRow, Notice, Row, RowGroup, Stack } from '../../ui';
import { getAttachmentKey, isLocalFile, isPdf, type Attachment } from './attachment';
import { FileViewer } from './FileViewer';
import { SourceButton } from './SourceButton';
import { FileThumbnail } from './StoredImage';
import { openPicker, useImportFile, type FileSource } from './usePickFiles';

const ALL_SOURCES: FileSource[] = ['camera', 'photos', 'pdf'];

interface AttachmentInputProps {
  workspaceId: string;
  value: Attachment[];
  onChange: (attachments: Attachment[]) => unknown;
  sources?: FileSource[];
  maxCount?: number;
}

/** Picks photos and PDFs, and lets the user check, reorder and remove them. */
export function AttachmentInput({
  workspaceId,
  value,
  onChange,
  sources = ALL_SOURCES,
  maxCount = MAX_ATTACHMENT_COUNT,
}: AttachmentInputProps) {
  const t = useTranslate();
  const { filePicker } = useAdapters();
  const importFile = useImportFile();
  const releaseFiles = useReleaseFiles();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  // The list can change while a picker is open or a photo is being shrunk.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  function addRefusal(text: string) {
    setRefusals((current) => [...current, text]);
  }

  function describeError(error: unknown): string {
    const { key, params } = getErrorMessage(error);
    return t(key, params);
  }

  async function attachFiles(pickedFiles: PickedFile[]) {
    const addedFiles: Attachment[] = [];
    for (const file of pickedFiles) {
      if (latestValue.current.length + addedFiles.length >= maxCount) {
        addRefusal(t('files.tooMany', { count: maxCount }));
        break;
      }
      try {
        addedFiles.push(await importFile(file));
      } catch (error) {
        addRefusal(t('files.refusedFile', { name: file.name, reason: describeError(error) }));
      }
    }
    if (addedFiles.length > 0) await onChange([...latestValue.current, ...addedFiles]);
  }

  async function pickFiles(source: FileSource) {
    setRefusals([]);
    await openPicker(filePicker, source).then(attachFiles, (error: unknown) =>
      addRefusal(describeError(error)),
    );
  }

  async function removeFile(file: Attachment) {
    setRefusals([]);
    await onChange(value.filter((other) => other !== file));
    if (isLocalFile(file)) await releaseFiles([file.key]);
  }

  function moveFile(file: Attachment, targetIndex: number) {
    const otherFiles = value.filter((other) => other !== file);
    void onChange([...otherFiles.slice(0, targetIndex), file, ...otherFiles.slice(targetIndex)]);
  }

  function renderRow(file: Attachment, index: number) {
    const pictureName = maxCount === 1 ? t('files.photo') : t('files.page', { number: index + 1 });
    const name = isPdf(file) ? file.name : pictureName;
    // One arrow a row is enough to reach any order, and leaves room for the name on a narrow phone.
    const move =
      index === 0
        ? { icon: ArrowDown, label: t('files.moveDown', { name }), onPress: () => moveFile(file, 1) }
        : { icon: ArrowUp, label: t('files.moveUp', { name }), onPress: () => moveFile(file, index - 1) };
    return (
      <ListRow
        key={getAttachmentKey(file)}
        leading={<FileThumbnail workspaceId={workspaceId} file={file} />}
        title={name}
        subtitle={formatFileSize(file.sizeBytes)}
        onPress={() => setViewedIndex(index)}
        controls={
          <>
            {value.length > 1 && <IconButton {...move} />}
            <IconButton icon={X} label={t('files.remove', { name })} onPress={() => removeFile(file)} />
          </>
        }
      />
    );
  }

  return (
    <Stack gap="sm">
      <RowGroup>{value.map(renderRow)}</RowGroup>
      {refusals.length > 0 && <Notice tone="danger" text={refusals.join('\n')} />}
      {value.length < maxCount && (
        <Row align="stretch">
          {sources.map((source) => (
            <SourceButton key={source} source={source} onPress={() => pickFiles(source)} />
          ))}
        </Row>
      )}
      {viewedIndex !== null && (
        <FileViewer
          workspaceId={workspaceId}
          files={value}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Stack>
  );
}
