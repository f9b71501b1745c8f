import { PDF_MIME_TYPE } from '@tuition/core/files';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslate } from '../../i18n';
import { Button, IconButton, ListRow, Row, RowGroup, Stack } from '../../ui';
import { isLocalFile, type Attachment } from './attachment';
import { usePickFiles, type FileSource } from './usePickFiles';

const SOURCE_BUTTONS = {
  camera: { icon: Camera, labelKey: 'files.takePhoto' },
  photos: { icon: Images, labelKey: 'files.choosePhotos' },
  pdf: { icon: FileText, labelKey: 'files.choosePdf' },
} as const;

const ALL_SOURCES: FileSource[] = ['camera', 'photos', 'pdf'];

interface AttachmentInputProps {
  workspaceId: string;
  value: Attachment[];
  onChange: (attachments: Attachment[]) => unknown;
  sources?: FileSource[];
  maxCount?: number;
}

export function AttachmentInput({
  value,
  onChange,
  sources = ALL_SOURCES,
  maxCount = 30,
}: AttachmentInputProps) {
  const t = useTranslate();
  const pickFiles = usePickFiles();

  async function addFiles(source: FileSource) {
    const files = await pickFiles(source);
    if (files.length > 0) await onChange([...value, ...files].slice(0, maxCount));
  }

  return (
    <Stack gap="sm">
      <RowGroup>
        {value.map((file) => (
          <ListRow
            key={isLocalFile(file) ? file.key : file.id}
            icon={file.mime === PDF_MIME_TYPE ? FileText : Images}
            title={file.name}
            controls={
              <IconButton
                icon={X}
                label={t('files.remove', { name: file.name })}
                onPress={() => onChange(value.filter((other) => other !== file))}
              />
            }
          />
        ))}
      </RowGroup>
      {value.length < maxCount && (
        <Row wraps>
          {sources.map((source) => (
            <Button
              key={source}
              variant="secondary"
              icon={SOURCE_BUTTONS[source].icon}
              label={t(SOURCE_BUTTONS[source].labelKey)}
              onPress={() => addFiles(source)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
