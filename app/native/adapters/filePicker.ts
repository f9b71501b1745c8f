import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { JPEG_MIME_TYPE } from '@tuition/core/files';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { CameraUnavailableError, type FilePicker, type PickedFile } from '../../src/ports/FilePicker';
import { PREFERRED_PHOTO_STEP } from '../../src/ports/photoEncoding';
import { shrinkPhoto } from './shrinkPhoto';

// A quality below 1 and the compatible representation make iOS convert HEIC to real JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: PREFERRED_PHOTO_STEP.quality,
  maxWidth: PREFERRED_PHOTO_STEP.maxEdgePixels,
  maxHeight: PREFERRED_PHOTO_STEP.maxEdgePixels,
  assetRepresentationMode: 'compatible',
};

async function toPickedPhotos({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode === 'camera_unavailable' || errorCode === 'permission')
    throw new CameraUnavailableError(errorCode);
  if (errorCode) throw new Error(`Image picker failed: ${errorMessage}`);
  const photos: PickedFile[] = [];
  for (const { uri, fileName = 'photo.jpg', type = JPEG_MIME_TYPE, fileSize = 0, width, height } of assets) {
    const mime = type === 'image/jpg' ? JPEG_MIME_TYPE : type;
    if (uri)
      photos.push(await shrinkPhoto({ uri, name: fileName, mime, sizeBytes: fileSize, width, height }));
  }
  return photos;
}

async function copyDocument({ uri, name, type, size }: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = name ?? 'document';
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  return { uri: copy.localUri, name: fileName, mime: type ?? '', sizeBytes: size ?? 0 };
}

/** iOS filters by uniform type identifier, and Android by MIME type. */
function toPlatformType(mimeType: string): string {
  return Platform.OS === 'ios'
    ? (isKnownType({ kind: 'mimeType', value: mimeType }).UTType ?? mimeType)
    : mimeType;
}

export const filePicker: FilePicker = {
  async takePhoto() {
    // Android refuses the camera intent of an app that declares the permission and does not hold it.
    if (!(await VisionCamera.requestCameraPermission())) throw new CameraUnavailableError('permission');
    return toPickedPhotos(await launchCamera(PHOTO_OPTIONS));
  },

  choosePhotos: async () => toPickedPhotos(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: 0 })),

  async chooseDocuments(mimeTypes) {
    try {
      const documents = await pick({ type: mimeTypes.map(toPlatformType), allowMultiSelection: true });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
