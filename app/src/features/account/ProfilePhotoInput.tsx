import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { refreshQueries, useApiClient, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import type { LocalFile } from '../../offline';
import { completeTransfer } from '../../offline/transferFiles';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useAccount } from '../../session';
import { Avatar } from '../../ui';
import { PictureInput } from './PictureInput';

export function ProfilePhotoInput() {
  const t = useTranslate();
  const { name, photoPath } = useAccount();
  const { fileStorage } = useAdapters();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const removePhoto = useApiWrite('account.removePhoto');

  async function uploadPhoto({ key }: LocalFile) {
    const { uploadPath } = await client.callRoute('account.createPhotoUpload', undefined);
    await completeTransfer(fileStorage.uploadFile(key, client.serverUrl + uploadPath, noop));
    await refreshQueries(queryClient, 'account');
  }

  return (
    <PictureInput
      label={t('account.photo')}
      isOptional
      onPick={uploadPhoto}
      onRemove={photoPath ? () => removePhoto(undefined) : undefined}
    >
      <Avatar name={name} photoPath={photoPath} size="large" />
    </PictureInput>
  );
}
