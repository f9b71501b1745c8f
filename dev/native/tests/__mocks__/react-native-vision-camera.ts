import { jest } from '@jest/globals';

export const Camera = 'Camera';
export const isScannedCode = (object: object) => 'value' in object;
export const useCameraDevice = jest.fn();
export const useCameraPermission = jest.fn();
export const useObjectOutput = jest.fn();
export const VisionCamera = { requestCameraPermission: jest.fn(async () => true) };
