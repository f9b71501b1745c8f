import { readFileSync } from 'node:fs';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '../../../dev/testing/serveOnLoopback';
import { serveAppLinkFiles } from './serveAppLinkFiles';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchFile(name, environment) {
  const server = await serveOnLoopback(express().use(serveAppLinkFiles(environment)));
  onTestFinished(() => server.stop());
  return fetch(`${server.url}/.well-known/${name}`);
}

async function fetchAppleDetails() {
  const response = await fetchFile('apple-app-site-association', { APPLE_TEAM_ID: 'A1B2C3D4E5' });
  return (await response.json()).applinks.details[0];
}

test("Android's file names the package and every fingerprint, in upper case", async () => {
  const response = await fetchFile('assetlinks.json', {
    TUITION_APP_ID: 'example.sunrise.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });
  expect(await response.json()).toMatchObject([
    { target: { package_name: 'example.sunrise.app', sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT] } },
  ]);
});

test("Apple's file names the team and the bundle", async () => {
  expect((await fetchAppleDetails()).appIDs).toEqual(['A1B2C3D4E5.com.tuition']);
});

test('iOS and Android open the same paths in the app', async () => {
  const manifest = readFileSync('app/android/app/src/main/AndroidManifest.xml', 'utf8');
  const androidPaths = [...manifest.matchAll(/pathPrefix="(.+?)"/g)].map(([, prefix]) => ({
    '/': `${prefix}*`,
  }));
  expect((await fetchAppleDetails()).components).toEqual(androidPaths);
});

test.each([
  ['/join/K7MPQ2RT', true],
  ['/connect/token', true],
  ['/pay/token', false],
  ['/parents/token', false],
  ['/calendar/token.ics', false],
])('%s opens the app: %s', async (path, expected) => {
  const { components } = await fetchAppleDetails();
  expect(components.some((component) => path.startsWith(component['/'].slice(0, -1)))).toBe(expected);
});

test.each(['assetlinks.json', 'apple-app-site-association'])(
  '%s answers 404 without its setting',
  async (name) => {
    expect((await fetchFile(name, {})).status).toBe(404);
  },
);

test('a malformed fingerprint stops the server', () => {
  expect(() => serveAppLinkFiles({ ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' })).toThrow(/SHA-256/);
});
