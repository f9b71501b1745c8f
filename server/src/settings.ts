import * as z from 'zod';

export type Environment = Record<string, string | undefined>;

export interface ServerSettings {
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  mongodbUrl: string;
  secretKey: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** Per session and server process. Unlimited when omitted. */
  maxRequestsPerMinute?: number;
}

/** A problem with the settings or the environment. Its message tells the operator what to change. */
export class SetupError extends Error {}

/** Validates environment variables against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    {
      error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SetupError(`Invalid settings (see docs/settings.md):\n${problems.join('\n')}`);
}
