import { jest } from '@jest/globals';

export const mediaDevices = { getUserMedia: jest.fn() };
export const RTCPeerConnection = EventTarget;
export const RTCView = 'RTCView';
