import { describe, expect, jest, test } from '@jest/globals';
import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Suspense } from 'react';
import { Platform } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
  useObjectOutput,
  type CameraDevice,
  type ScannedCode,
} from 'react-native-vision-camera';
import type { Barcode } from 'react-native-vision-camera-barcode-scanner';
import { GoogleSignInPrompt } from '../../../../app/native/adapters/GoogleSignInPrompt';
import { PdfViewer } from '../../../../app/native/adapters/PdfViewer';
import { QrScanner } from '../../../../app/native/adapters/QrScanner';
import { fromPartial } from '../support/fromPartial';

function findRootView() {
  return waitFor(() => {
    if (!screen.root) throw new Error('Nothing is rendered');
    return screen.root;
  });
}

describe('GoogleSignInPrompt', () => {
  const google = jest.mocked(GoogleSignin);

  async function renderPrompt() {
    const handlers = { onIdToken: jest.fn(), onCancel: jest.fn(), onFailure: jest.fn() };
    await render(<GoogleSignInPrompt clientIds={{ web: 'web', ios: 'ios' }} {...handlers} />);
    return handlers;
  }

  test('reports the token and forgets the Google account', async () => {
    google.signIn.mockResolvedValueOnce({ type: 'success', data: fromPartial<User>({ idToken: 'token' }) });
    const { onIdToken } = await renderPrompt();
    await waitFor(() => expect(onIdToken).toHaveBeenCalledWith('token'));
    expect(google.signOut).toHaveBeenCalled();
  });

  test('reports cancelling', async () => {
    google.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
    const { onCancel } = await renderPrompt();
    await waitFor(() => expect(onCancel).toHaveBeenCalled());
  });

  test('fails on a phone without Play services', async () => {
    google.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));
    const { onFailure } = await renderPrompt();
    await waitFor(() => expect(onFailure).toHaveBeenCalled());
  });
});

describe('QrScanner', () => {
  async function renderScanner({ hasPermission = true, hasCamera = true } = {}) {
    jest.mocked(useCameraDevice).mockReturnValue(hasCamera ? fromPartial<CameraDevice>({}) : undefined);
    jest.mocked(useCameraPermission).mockReturnValue({
      hasPermission,
      status: hasPermission ? 'authorized' : 'denied',
      canRequestPermission: false,
      requestPermission: async () => hasPermission,
    });
    const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
    await render(
      <Suspense>
        <QrScanner {...handlers} />
      </Suspense>,
    );
    return handlers;
  }

  test('reports a scanned code', async () => {
    const { onScan } = await renderScanner();
    const camera = await findRootView();
    if (Platform.OS === 'android')
      await fireEvent(camera, 'barcodeScanned', [fromPartial<Barcode>({ rawValue: 'K7MPQ2RT' })]);
    else
      jest
        .mocked(useObjectOutput)
        .mock.lastCall?.[0].onObjectsScanned?.([fromPartial<ScannedCode>({ value: 'K7MPQ2RT' })]);
    expect(onScan).toHaveBeenCalledWith('K7MPQ2RT');
  });

  test('is unavailable when the permission is denied', async () => {
    const { onUnavailable } = await renderScanner({ hasPermission: false });
    await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
  });

  test('is unavailable when no back camera is discovered', async () => {
    jest.useFakeTimers();
    const { onUnavailable } = await renderScanner({ hasCamera: false });
    await act(() => jest.runOnlyPendingTimers());
    jest.useRealTimers();
    expect(onUnavailable).toHaveBeenCalled();
  });

  test('is unavailable when the camera fails', async () => {
    const { onUnavailable } = await renderScanner();
    await fireEvent(await findRootView(), 'error', new Error('Camera is in use'));
    expect(onUnavailable).toHaveBeenCalled();
  });
});

test('PdfViewer reports a document that cannot be opened', async () => {
  const onError = jest.fn();
  await render(<PdfViewer uri="file:///notes.pdf" scale={1} onError={onError} />);
  (await findRootView()).props.onError(new Error('Password required'));
  expect(onError).toHaveBeenCalled();
});
