import type { SignedInUser } from './users';

/** Sends `bytes` as the user's profile photo and returns the server's response. */
export async function uploadProfilePhoto(user: SignedInUser, bytes: Buffer): Promise<Response> {
  const { uploadPath } = await user.api.account.createPhotoUpload();
  return fetch(user.serverUrl + uploadPath, { method: 'PUT', body: new Uint8Array(bytes) });
}
