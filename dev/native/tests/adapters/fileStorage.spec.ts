import { beforeEach, expect, jest, test } from '@jest/globals';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileStorage } from '../../../../app/native/adapters/fileStorage';
import { fixture } from '../support/phoneEnvironmentValues';

const KEY = 'user/downloads/file';
const { CacheDir } = BlobUtil.fs.dirs;

async function importSampleFile(): Promise<void> {
  await BlobUtil.fs.writeFile(`${CacheDir}/गणित notes.pdf`, 'notes', 'utf8');
  const uri = encodeURI(`file://${CacheDir}/गणित notes.pdf`);
  await fileStorage.importFile(KEY, { uri, name: 'notes.pdf', mime: 'application/pdf', sizeBytes: 5 });
}

beforeEach(() => fileStorage.deleteFiles('user'));

test('a file imported from a percent-encoded URI is listed with numeric fields', async () => {
  await importSampleFile();
  expect(await fileStorage.listFiles('user/downloads')).toEqual([
    { key: KEY, sizeBytes: 5, savedAt: expect.any(Number) },
  ]);
});

test('importing under an existing key replaces the file', async () => {
  await importSampleFile();
  await importSampleFile();
  expect(await fileStorage.listFiles('user/downloads')).toHaveLength(1);
});

test('a missing directory lists no files', async () => {
  expect(await fileStorage.listFiles('user/downloads')).toEqual([]);
});

test('deleting a directory deletes the files below it', async () => {
  await importSampleFile();
  await fileStorage.deleteFiles('user');
  expect(await fileStorage.getFileUri(KEY)).toBeNull();
});

test('a download is stored under its key', async () => {
  await fileStorage.downloadFile(KEY, `${fixture.serverUrl}/healthz`, {});
  expect(await fileStorage.getFileUri(KEY)).toMatch(/^file:\/\/\//);
});

test('a refused download stores nothing', async () => {
  expect(await fileStorage.downloadFile(KEY, `${fixture.serverUrl}/api/missing`, {})).toMatchObject({
    status: 404,
  });
  expect(await fileStorage.getFileUri(KEY)).toBeNull();
});

test('a file is shared from the cache under its own name, and cancelling is no failure', async () => {
  const openShareSheet = jest.spyOn(Share, 'open');
  await importSampleFile();
  await fileStorage.shareFile(KEY, { name: 'Test 1/2.pdf', mime: 'application/pdf' });
  expect(openShareSheet).toHaveBeenCalledWith({
    url: `file://${CacheDir}/shared/Test%201-2.pdf`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});
