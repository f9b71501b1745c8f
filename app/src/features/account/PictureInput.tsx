import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n';
import type { LocalFile } from '../../offline';
import { Button, FieldFrame, IconButton, Row, Stack, type FieldFrameProps } from '../../ui';
import { usePickFiles, type FileSource } from '../files';

interface PictureInputProps extends FieldFrameProps {
  /** The current picture, or its placeholder. */
  children: ReactNode;
  onPick: (file: LocalFile) => unknown;
  /** Omitted while there is no picture. */
  onRemove?: () => unknown;
}

/** Chooses one picture: a profile photo or a logo. */
export function PictureInput({ children, onPick, onRemove, ...frameProps }: PictureInputProps) {
  const t = useTranslate();
  const pickFiles = usePickFiles();

  async function pickPicture(source: FileSource) {
    const [file] = await pickFiles(source);
    if (file) await onPick(file);
  }

  return (
    <FieldFrame {...frameProps}>
      <Row gap="md">
        {children}
        <Stack gap="none" align="flex-start" style={{ flexShrink: 1 }}>
          <Button
            variant="text"
            icon={ImageIcon}
            label={t('account.choosePicture')}
            onPress={() => pickPicture('photos')}
          />
          <Button
            variant="text"
            icon={Camera}
            label={t('account.takePicture')}
            onPress={() => pickPicture('camera')}
          />
        </Stack>
        {onRemove && <IconButton icon={Trash} label={t('common.remove')} onPress={onRemove} />}
      </Row>
    </FieldFrame>
  );
}
