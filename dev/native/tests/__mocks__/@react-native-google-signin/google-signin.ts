import { jest } from '@jest/globals';
import type { SignInResponse } from '@react-native-google-signin/google-signin';

export const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
export const isSuccessResponse = (response: SignInResponse) => response.type === 'success';
