import express, { type Router } from 'express';
import * as z from 'zod';
import { parseEnvironment, type Environment } from '../settings';

/** The links that open the installed app. The server's own pages, such as `/pay`, must stay in the browser. */
const APP_PATH_PREFIXES = ['/connect/', '/invitations', '/join/', '/s/', '/study/', '/w/'];

const environmentSchema = z.object({
  TUITION_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an id such as com.tuition')
    .default('com.tuition'),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(
      z.array(
        z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a SHA-256 fingerprint such as 14:6D:…'),
      ),
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 upper-case letters and digits')
    .optional(),
});

/** Serves the files with which Android and iOS verify that the app may open this server's links. */
export function serveAppLinkFiles(environment: Environment): Router {
  const {
    TUITION_APP_ID: appId,
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints,
    APPLE_TEAM_ID: teamId,
  } = parseEnvironment(environmentSchema, environment);

  return express
    .Router()
    .get('/.well-known/assetlinks.json', (_request, response) => {
      if (!fingerprints) return response.sendStatus(404);
      const target = {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: fingerprints,
      };
      return response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    })
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      if (!teamId) return response.sendStatus(404);
      const components = APP_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
      return response.json({ applinks: { details: [{ appIDs: [`${teamId}.${appId}`], components }] } });
    });
}
