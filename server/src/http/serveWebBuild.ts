import path from 'node:path';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentSecurityPolicy, crossOriginOpenerPolicy, referrerPolicy } from 'helmet';

const GOOGLE_SIGN_IN_SOURCE = 'https://accounts.google.com/gsi/';

/** Serves the built web app. Every path that is not a file gets `index.html`, because every screen has a URL. */
export function serveWebBuild(buildDirectory: string, { allowsGoogleSignIn = false } = {}): Router {
  const router = express.Router();
  const googleSources = allowsGoogleSignIn ? [GOOGLE_SIGN_IN_SOURCE] : [];
  // Google's popup answers through `window.opener`, and its button checks the origin in the referrer.
  if (allowsGoogleSignIn)
    router.use(
      crossOriginOpenerPolicy({ policy: 'same-origin-allow-popups' }),
      referrerPolicy({ policy: 'strict-origin' }),
    );
  router.use(
    contentSecurityPolicy({
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', ...googleSources],
        frameSrc: ["'self'", ...googleSources],
        // The PDF viewer decodes scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...googleSources],
        upgradeInsecureRequests: null,
      },
    }),
  );
  router.use(
    '/assets',
    expressStaticGzip(path.join(buildDirectory, 'assets'), {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
    }),
  );
  router.use(express.static(buildDirectory));
  router.get('/{*screenPath}', (_request, response) =>
    response.sendFile('index.html', { root: buildDirectory }),
  );
  return router;
}
