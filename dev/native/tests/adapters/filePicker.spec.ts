import { expect, jest, test } from '@jest/globals';
import {
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images, type Image } from 'react-native-nitro-image';
import { VisionCamera } from 'react-native-vision-camera';
import { filePicker } from '../../../../app/native/adapters/filePicker';
import { CameraUnavailableError } from '../../../../app/src/ports/FilePicker';
import { MAX_PHOTO_BYTES } from '../../../../app/src/ports/photoEncoding';
import { fromPartial } from '../support/fromPartial';

/** A JPEG header whose only EXIF tag is orientation 6: turn 90° clockwise. */
const SIDEWAYS_JPEG_HEX = 'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000ffd9';

async function mockOversizedPhoto(): Promise<Image> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/oversized.jpg`;
  await BlobUtil.fs.writeFile(path, Buffer.from(SIDEWAYS_JPEG_HEX, 'hex').toString('base64'), 'base64');
  const image: Image = fromPartial<Image>({
    width: 3_000,
    height: 4_000,
    dispose: jest.fn(),
    rotateAsync: jest.fn(async () => image),
    resizeAsync: async () => image,
    saveToFileAsync: (outputPath) => BlobUtil.fs.writeFile(outputPath, 'x'.repeat(1_000), 'utf8'),
  });
  jest.spyOn(Images, 'loadFromFileAsync').mockResolvedValueOnce(image);
  jest
    .mocked(launchCamera)
    .mockResolvedValueOnce({ assets: [{ uri: `file://${path}`, fileSize: MAX_PHOTO_BYTES + 1 }] });
  return image;
}

function mockPickedDocument(): void {
  jest
    .mocked(isKnownType)
    .mockReturnValue(fromPartial<ReturnType<typeof isKnownType>>({ UTType: 'com.adobe.pdf' }));
  jest.mocked(pick).mockResolvedValueOnce([
    fromPartial<DocumentPickerResponse>({
      uri: 'content://1',
      name: 'notes.pdf',
      type: 'application/pdf',
      size: 900,
    }),
  ]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: 'content://1', localUri: 'file:///cache/notes.pdf' },
    ]);
}

test('a denied permission rejects without opening the camera', async () => {
  jest.spyOn(VisionCamera, 'requestCameraPermission').mockResolvedValueOnce(false);
  await expect(filePicker.takePhoto()).rejects.toThrow(CameraUnavailableError);
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each(['camera_unavailable', 'permission'] as const)(
  'error code %s means that the camera is unavailable',
  async (errorCode) => {
    jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode });
    await expect(filePicker.takePhoto()).rejects.toThrow(CameraUnavailableError);
  },
);

test('cancelling the camera gives no files', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ didCancel: true });
  expect(await filePicker.takePhoto()).toEqual([]);
});

test('cancelling the photo library gives no files', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });
  expect(await filePicker.choosePhotos()).toEqual([]);
});

test("iOS's image/jpg becomes image/jpeg", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });
  expect(await filePicker.choosePhotos()).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('an oversized photo is encoded again', async () => {
  await mockOversizedPhoto();
  expect(await filePicker.takePhoto()).toMatchObject([{ width: 1_350, height: 1_800, sizeBytes: 1_000 }]);
});

test('only Android rotates an oversized photo by its EXIF orientation', async () => {
  const rotateImage = jest.spyOn(await mockOversizedPhoto(), 'rotateAsync');
  await filePicker.takePhoto();
  expect(rotateImage.mock.calls).toEqual(Platform.OS === 'android' ? [[90]] : []);
});

test('a picked document is copied to the cache', async () => {
  mockPickedDocument();
  expect(await filePicker.chooseDocuments(['application/pdf'])).toEqual([
    { uri: 'file:///cache/notes.pdf', name: 'notes.pdf', mime: 'application/pdf', sizeBytes: 900 },
  ]);
});

test("the document picker gets the platform's own type names", async () => {
  mockPickedDocument();
  await filePicker.chooseDocuments(['application/pdf']);
  const type = [Platform.OS === 'ios' ? 'com.adobe.pdf' : 'application/pdf'];
  expect(pick).toHaveBeenCalledWith(expect.objectContaining({ type }));
});

test('a failed copy rejects', async () => {
  mockPickedDocument();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: 'error', sourceUri: 'content://1', copyError: 'No space' }]);
  await expect(filePicker.chooseDocuments(['application/pdf'])).rejects.toThrow('No space');
});

test('cancelling the document picker gives no files', async () => {
  jest
    .mocked(pick)
    .mockRejectedValueOnce(Object.assign(new Error(), { code: errorCodes.OPERATION_CANCELED }));
  expect(await filePicker.chooseDocuments([])).toEqual([]);
});
