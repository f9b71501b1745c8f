import { randomUUID } from 'node:crypto';
import { createApiClient, findSignInCode, signInUser, startTestServer } from '@tuition/dev/testing';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { localGoogleIdentity } from '../../../../dev/standIns/localGoogleIdentity';
import { serveOnLoopback } from '../../../../dev/testing/serveOnLoopback';
import { createGoogleIdentity } from '../../../adapters/googleIdentity';
import { serveWebBuild } from '../../http/serveWebBuild';

const CLIENT_SETTINGS = { GOOGLE_WEB_CLIENT_ID: 'web-client', GOOGLE_IOS_CLIENT_ID: 'ios-client' };

const keyPair = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'current' }] };
const keyServer = await serveOnLoopback(
  express().get('/certs', (_request, response) => response.json(keySet)),
);
const googleIdentity = createGoogleIdentity(CLIENT_SETTINGS, `${keyServer.url}/certs`);
const server = await startTestServer({ services: { googleIdentity } });
afterAll(() => server.stop());
afterAll(() => keyServer.stop());
const { auth } = server.anonymousApi;

function buildClaims(claims = {}) {
  return {
    iss: 'https://accounts.google.com',
    aud: 'web-client',
    exp: Math.floor(server.clock.now().getTime() / 1000) + 3_600,
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    email_verified: true,
    name: 'Neha Kapoor',
    ...claims,
  };
}

function signIdToken(claims, privateKey = keyPair.privateKey) {
  return new SignJWT(buildClaims(claims))
    .setProtectedHeader({ alg: 'RS256', kid: 'current' })
    .sign(privateKey);
}

async function signIn(claims = {}) {
  return (await auth.signInWithGoogle({ idToken: await signIdToken(claims) })).session;
}

async function signInWithCode(email, googleIdToken) {
  await auth.requestCode({ email });
  return auth.verifyCode({ email, code: findSignInCode(server.mailCatcher, email), googleIdToken });
}

function replaceGoogleIdentity(replacement) {
  server.runtime.services.googleIdentity = replacement;
  onTestFinished(() => void Object.assign(server.runtime.services, { googleIdentity }));
}

describe.each([
  ['the real adapter', googleIdentity, signIdToken],
  ['the stand-in', localGoogleIdentity, (claims) => JSON.stringify(buildClaims(claims))],
])('%s', (_name, identity, createToken) => {
  test('reads the account from a token', async () => {
    const idToken = await createToken({ sub: '7', email: 'Neha@School.example', hd: 'school.example' });
    expect(await identity.verifyIdToken(idToken, server.clock.now())).toEqual({
      subject: '7',
      email: 'neha@school.example',
      isEmailVerified: true,
      hostedDomain: 'school.example',
      name: 'Neha Kapoor',
    });
  });

  test('answers null for a malformed token', async () => {
    expect(await identity.verifyIdToken('not.a.token', server.clock.now())).toBeNull();
  });
});

test('a new Google user gets an account with their name', async () => {
  const { token } = await signIn({ email: 'neha@gmail.com' });
  expect(await createApiClient(server.url, token).account.get()).toMatchObject({
    name: 'Neha Kapoor',
    email: 'neha@gmail.com',
  });
});

test.each([{ aud: 'ios-client' }, { iss: 'accounts.google.com' }])(
  'a token with %j is accepted',
  async (claims) => {
    expect(await signIn(claims)).not.toBeNull();
  },
);

test.each([
  ['a wrong audience', () => signIdToken({ aud: 'another-app' })],
  ['no audience', () => signIdToken({ aud: undefined })],
  ['a wrong issuer', () => signIdToken({ iss: 'https://issuer.example' })],
  ['a past expiry', () => signIdToken({ exp: 1_700_000_000 })],
  ['no expiry', () => signIdToken({ exp: undefined })],
  ['another key’s signature', async () => signIdToken({}, (await generateKeyPair('RS256')).privateKey)],
  ['no signature', () => new UnsecuredJWT(buildClaims()).encode()],
])('a token with %s is refused', async (_name, createToken) => {
  await expect(auth.signInWithGoogle({ idToken: await createToken() })).rejects.toThrow(
    'Google sign-in did not work',
  );
});

test('a user is found by subject after their Google address changes', async () => {
  const first = await signIn({ sub: 'stable' });
  expect((await signIn({ sub: 'stable', email: 'renamed@other.example' })).userId).toBe(first.userId);
});

test.each([{ email: 'asha@gmail.com' }, { email: 'asha@school.example', hd: 'school.example' }])(
  'the Google-hosted address in %j links to its email account',
  async (claims) => {
    const user = await signInUser(server, 'Asha Verma', claims.email);
    expect((await signIn(claims)).userId).toBe(user.userId);
    expect((await user.api.account.get()).name).toBe('Asha Verma');
  },
);

test.each([
  { email: 'ravi@other.example' },
  { email: 'ravi@gmail.com.other.example' },
  { email: 'ravi@school.example', hd: 'school.example', email_verified: false },
])('the claims %j need the emailed code first', async (claims) => {
  expect(await signIn(claims)).toBeNull();
});

test('a second Google account with a linked address needs the emailed code first', async () => {
  const claims = { email: 'reused@school.example', hd: 'school.example' };
  await signIn(claims);
  expect(await signIn(claims)).toBeNull();
});

test('the emailed code links the Google account for next time', async () => {
  const claims = { sub: 'vikram', email: 'vikram@other.example' };
  const { userId } = await signInWithCode(claims.email, await signIdToken(claims));
  expect((await signIn(claims)).userId).toBe(userId);
});

test('a code does not link a Google account with another address', async () => {
  const claims = { sub: 'stranger', email: 'stranger@other.example' };
  await signInWithCode('meera@other.example', await signIdToken(claims));
  expect(await signIn(claims)).toBeNull();
});

test('an unreachable key set is reported as sign-in unavailable', async () => {
  replaceGoogleIdentity(createGoogleIdentity(CLIENT_SETTINGS, `${keyServer.url}/missing`));
  await expect(signIn()).rejects.toThrow('Sign-in unavailable, retry');
});

test('without a client id, Google sign-in is neither offered nor accepted', async () => {
  replaceGoogleIdentity(createGoogleIdentity({}));
  expect(await auth.getOptions()).toEqual({ googleClientIds: null });
  await expect(signIn()).rejects.toMatchObject({ status: 404 });
});

test.each([true, false])(
  'the web app’s headers admit Google only when sign-in is set up (%s)',
  async (allowsGoogleSignIn) => {
    const webServer = await serveOnLoopback(express().use(serveWebBuild('app/web', { allowsGoogleSignIn })));
    onTestFinished(() => webServer.stop());
    const { headers } = await fetch(webServer.url);
    expect(/script-src[^;]*accounts\.google\.com/.test(headers.get('content-security-policy'))).toBe(
      allowsGoogleSignIn,
    );
    expect(headers.get('cross-origin-opener-policy') === 'same-origin-allow-popups').toBe(allowsGoogleSignIn);
  },
);
