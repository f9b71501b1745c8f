import path from 'node:path';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

/** Serves the built web app. Every path that is not a file gets `index.html`, because every screen has a URL. */
export function serveWebBuild(buildDirectory: string): Router {
  const router = express.Router();
  router.use(
    contentSecurityPolicy({
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        // The PDF viewer decodes scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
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
