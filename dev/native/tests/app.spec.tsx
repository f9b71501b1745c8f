import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { translateToEnglish } from '@tuition/core/i18n';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera } from 'react-native-image-picker';
import { features } from '../../../app/src/features/registry';
import { listExtensions } from '../../../app/src/navigation/extensions';
import { createClient, launchApp, waitUntilIdle } from './support/app';
import { SAFE_AREA_INSETS } from './support/deviceMetrics';
import { fixture, requestLog } from './support/phoneEnvironmentValues';
import { emitDeviceEvent, emitLayoutEvents, fillField, hasViewWithStyle, pressButton } from './support/views';

const EXTENSION_KINDS = [
  'staffTabs',
  'studentTabs',
  'batchSections',
  'studentBatchSections',
  'studentPageSections',
] as const;
const { classroom, visits } = fixture;
const { workspaceId, batchId, studentId, contentId } = classroom.params;

async function signInWithEmail(email: string): Promise<void> {
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  const response = await fetch(`${fixture.serverUrl}/test/sign-in-code/${email}`);
  await fillField('6-digit code', String(await response.json()));
  await pressButton('Sign in');
}

async function expectWorkingScreen(): Promise<void> {
  await waitUntilIdle();
  await emitLayoutEvents();
  await waitUntilIdle();
  expect(requestLog.filter(({ status }) => status !== null && status >= 400)).toEqual([]);
  expect(screen.queryByText(translateToEnglish('errors.loadFailed'))).not.toBeOnTheScreen();
  expect(screen.queryByText(translateToEnglish('errors.forbidden'))).not.toBeOnTheScreen();
  expect(hasViewWithStyle('borderTopWidth', SAFE_AREA_INSETS.top)).toBe(true);
  expect(hasViewWithStyle('paddingBottom', SAFE_AREA_INSETS.bottom)).toBe(true);
}

describe('stories', () => {
  test('a new tutor signs in with an emailed code and creates a workspace', async () => {
    await launchApp(null);
    await signInWithEmail(`tutor-${workspaceId.toLowerCase()}@example.com`);
    await fillField('Your name', 'आशा वर्मा');
    await pressButton(/I teach/);
    await fillField('Tuition or institute name', 'सूर्योदय Classes');
    await fillField('City', 'Pune');
    await pressButton('Create workspace');
    expect(await screen.findByRole('heading', { name: 'सूर्योदय Classes' })).toBeOnTheScreen();
  });

  test('a student asks to join from a tuition:// link', async () => {
    await launchApp(classroom.newcomer, `join/${classroom.joinCode}`, 'tuition://');
    await pressButton('Ask to join');
    await screen.findAllByText('Waiting for approval');
    const { items } = await createClient(classroom.owner).callRoute('enrolments.list', {
      workspaceId,
      batchId,
      status: 'pending',
    });
    expect(items).toMatchObject([{ studentName: 'Riya Chawla' }]);
  });

  test('a student submits a photo of their work', async () => {
    const photoPath = `${BlobUtil.fs.dirs.CacheDir}/page.jpg`;
    await BlobUtil.fs.writeFile(photoPath, classroom.photoBase64, 'base64');
    const { size } = await BlobUtil.fs.stat(photoPath);
    jest.mocked(launchCamera).mockResolvedValueOnce({
      assets: [
        { uri: `file://${photoPath}`, fileName: 'page.jpg', type: 'image/jpeg', fileSize: Number(size) },
      ],
    });
    await launchApp(
      classroom.student,
      `/s/${workspaceId}/${studentId}/batches/${batchId}/content/${contentId}`,
    );
    await pressButton('Take photo');
    await screen.findByRole('button', { name: /^Remove/ });
    await pressButton('Submit');
    await screen.findByRole('button', { name: 'Submit again' });
    await waitFor(() =>
      expect(requestLog).toContainEqual({
        method: expect.stringMatching(/PUT|POST/),
        url: expect.stringContaining('/submission'),
        status: 200,
      }),
    );
  });

  test('an open screen shows a change that arrives over the socket', async () => {
    await launchApp(classroom.student, `/s/${workspaceId}/${studentId}/batches/${batchId}`);
    await createClient(classroom.owner).callRoute('content.create', {
      workspaceId,
      batchId,
      type: 'assignment',
      title: 'Circles',
      maxMarks: 10,
    });
    expect(await screen.findByText('Circles')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('returns from the sign-in code to the email address', async () => {
      await launchApp(null);
      await fillField('Email address', `back-${workspaceId.toLowerCase()}@example.com`);
      await pressButton('Send code');
      await screen.findByLabelText('6-digit code');
      await emitDeviceEvent('hardwareBackPress');
      expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    });

    test('leads home from a screen that a link opened', async () => {
      await launchApp(classroom.owner, `/w/${workspaceId}/new-batch`);
      await emitDeviceEvent('hardwareBackPress');
      expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    });

    test('asks before it discards typed text', async () => {
      await launchApp(classroom.owner, '/new-workspace');
      await fillField('City', 'Pune');
      await emitDeviceEvent('hardwareBackPress');
      expect(await screen.findByText(translateToEnglish('common.discardTitle'))).toBeOnTheScreen();
    });
  });
}

describe('screens', () => {
  const registeredNames = [
    ...features.flatMap((feature) => feature.screens ?? []).map(({ name }) => name),
    ...EXTENSION_KINDS.flatMap((kind) => listExtensions(features, kind).map(({ name }) => `${kind}/${name}`)),
  ];

  test.each(registeredNames)('%s opens', async (name) => {
    const visit = visits.find((candidate) => candidate.name === name);
    if (!visit) throw new Error(`dev/demo/screenVisits.ts has no path for "${name}"`);
    await launchApp(visit.session, visit.path);
    await expectWorkingScreen();
    // The registry does not list the tabs that a screen declares itself.
    if (name.includes('/')) return;
    for (let index = 0; index < screen.queryAllByRole('tab').length; index += 1) {
      await fireEvent.press(screen.getAllByRole('tab')[index] ?? screen.container);
      await expectWorkingScreen();
    }
  });
});
