import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { CameraUnavailableError, type FilePicker, type PickedFile } from '../../src/ports/FilePicker';

// A quality below 1 and the compatible representation make iOS convert HEIC to real JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.6,
  maxWidth: 1800,
  maxHeight: 1800,
  assetRepresentationMode: 'compatible',
};

function toPickedPhotos({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedFile[] {
  if (errorCode === 'camera_unavailable' || errorCode === 'permission')
    throw new CameraUnavailableError(errorCode);
  if (errorCode) throw new Error(`Image picker failed: ${errorMessage}`);
  return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) =>
    uri
      ? [{ uri, name: fileName, mime: type === 'image/jpg' ? 'image/jpeg' : type, sizeBytes: fileSize }]
      : [],
  );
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
