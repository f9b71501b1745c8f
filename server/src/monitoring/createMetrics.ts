import { createServer as createHttpServer, type Server } from 'node:http';
import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { JobObserver } from '../jobs/job';
import type { Runtime } from '../scope';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2, 8];

const routes = [...listRoutes(contract), { name: 'upload', method: 'PUT', path: '/uploads/{token}' }].map(
  ({ name, method, path }) => ({ name, method, pattern: `/api${path.replace(/\{\w+\}/g, '*')}` }),
);
const literalSegments = new Set(routes.flatMap(({ pattern }) => pattern.split('/')));
const routeNamesByPattern = new Map(
  routes.map(({ name, method, pattern }) => [`${method} ${pattern}`, name]),
);

/** Returns a name from the contract, or `other`. A URL is never a label, because it holds ids and tokens. */
function getRouteName(method = '', url = ''): string {
  const [pathname = ''] = url.split('?', 1);
  const segments = pathname.split('/').map((segment) => (literalSegments.has(segment) ? segment : '*'));
  return routeNamesByPattern.get(`${method} ${segments.join('/')}`) ?? 'other';
}

export interface Metrics {
  /** Serves `/metrics` in Prometheus's format. Not yet listening. */
  httpServer: Server;
  recordJobRun: JobObserver;
}

export function createMetrics({ runtime, httpServer }: { runtime: Runtime; httpServer: Server }): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'tuition_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response',
    labelNames: ['route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  const jobRunCount = new Counter({
    name: 'tuition_job_runs_total',
    help: 'Finished job runs',
    labelNames: ['name', 'outcome'],
    registers: [registry],
  });
  const socketCount = new Gauge({
    name: 'tuition_connected_sockets',
    help: 'Open WebSocket connections',
    registers: [registry],
  });

  // Prepended, because express rewrites `request.url` while it routes.
  httpServer.prependListener('request', (request, response) => {
    const route = getRouteName(request.method, request.url);
    const stopTimer = requestDuration.startTimer();
    response.on('finish', () => stopTimer({ route, status: response.statusCode }));
  });

  const app = express().get('/metrics', async (_request, response) => {
    socketCount.set(runtime.sockets.engine.clientsCount);
    response.type(registry.contentType).send(await registry.metrics());
  });
  return {
    httpServer: createHttpServer(app),
    recordJobRun: (name, outcome) => jobRunCount.inc({ name, outcome }),
  };
}
