import {
  addMember,
  createInstitute,
  createNotebookPhoto,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { uploadProfilePhoto } from '../../../../dev/support/profilePhoto';
import { listStoredObjects } from '../../../../dev/testing/searchStorage';

const server = await startTestServer();
afterAll(() => server.stop());
const { buffer: photoBytes } = await createNotebookPhoto();

test('a phone number is stored as E.164, and outlasts a change of name', async () => {
  const { api } = await signInUser(server, 'Asha');
  await api.account.update({ phone: '090000 00101' });
  await api.account.update({ name: 'Asha Verma' });
  expect(await api.account.get()).toMatchObject({ name: 'Asha Verma', phone: '+919000000101' });
});

test('signing out everywhere ends every session of that account only', async () => {
  const phone = await signInUser(server, 'Asha');
  const [laptop, stranger] = await Promise.all([
    signInUser(server, 'Asha', phone.email),
    signInUser(server, 'Ravi'),
  ]);
  await phone.api.auth.signOutEverywhere();
  await expect(laptop.api.account.get()).rejects.toMatchObject({ status: 401 });
  expect((await stranger.api.account.get()).name).toBe('Ravi');
});

describe('a profile photo', () => {
  async function createUserWithPhoto() {
    const user = await signInUser(server, 'Asha');
    await uploadProfilePhoto(user, photoBytes);
    return { user, photoUrl: server.url + (await user.api.account.get()).photoPath };
  }

  test('is stored as a small square', async () => {
    const response = await fetch((await createUserWithPhoto()).photoUrl);
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 320, height: 320 });
  });

  test('loses its address when it is replaced', async () => {
    const { user, photoUrl } = await createUserWithPhoto();
    await uploadProfilePhoto(user, photoBytes);
    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('leaves the file store when it is removed', async () => {
    const { user } = await createUserWithPhoto();
    await user.api.account.removePhoto();
    expect((await listStoredObjects(server)).join()).not.toContain(user.userId);
  });

  test.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>'])('cannot be the text %j', async (text) => {
    expect((await uploadProfilePhoto(await signInUser(server, 'Asha'), Buffer.from(text))).status).toBe(415);
  });

  test('is not kept when it arrives after the account was deleted', async () => {
    const user = await signInUser(server, 'Asha');
    const { uploadPath } = await user.api.account.createPhotoUpload();
    await user.api.account.delete();
    await fetch(server.url + uploadPath, { method: 'PUT', body: photoBytes });
    expect((await listStoredObjects(server)).join()).not.toContain(user.userId);
  });
});

describe('deleting an account', () => {
  test('signs out every device at once', async () => {
    const phone = await signInUser(server, 'Asha');
    const laptop = await signInUser(server, 'Asha', phone.email);
    await phone.api.account.delete();
    await expect(laptop.api.account.get()).rejects.toMatchObject({ status: 401 });
  });

  test('frees the address for a new, empty account', async () => {
    const member = await addMember(await createInstitute(server), 'manager');
    await member.api.account.delete();
    const newcomer = await signInUser(server, 'Manoj', member.email);
    expect(newcomer.userId).not.toBe(member.userId);
    expect((await newcomer.api.account.get()).memberships).toEqual([]);
  });

  test('is refused for an owner', async () => {
    const { owner } = await createInstitute(server);
    await expect(owner.api.account.delete()).rejects.toThrow('Transfer or delete it first');
  });

  test('works after a transfer, and leaves the team', async () => {
    const institute = await createInstitute(server);
    const { owner, workspaceId } = institute;
    const successor = await addMember(institute, 'manager');
    await owner.api.team.transferOwnership({ workspaceId, userId: successor.userId });
    await owner.api.account.delete();
    expect((await successor.api.plans.get({ workspaceId })).usage.teamMembers).toBe(0);
  });
});
