import { pino, type DestinationStream, type Level, type Logger } from 'pino';

const MAX_CAUSE_DEPTH = 3;
const MAX_AGGREGATED_ERRORS = 5;

/** Every other class may put a document, a request or a model's answer into its message. */
const TYPES_WITH_LOGGED_MESSAGE = new Set([
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'AggregateError',
  'MongoNetworkError',
  'MongoServerSelectionError',
]);

const SENSITIVE_PATTERNS = {
  quotedValue: /["'`{].*["'`}]/gs,
  urlPathOrEmail: /\S*[/@]\S*/g,
  token: /[\w.~+=-]{25,}/g,
  codeOrPhone: /\+?\b\d[\d -]{4,}\d\b/g,
};
/** Bounds the cost of the patterns. */
const MAX_MESSAGE_LENGTH = 500;

function redactMessage(message: string): string {
  if (message.length > MAX_MESSAGE_LENGTH) return '[redacted]';
  return Object.values(SENSITIVE_PATTERNS).reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message,
  );
}

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

/** Logs only named fields: libraries attach requests, credentials and documents to their errors. */
function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const type = error.constructor.name;
  const { code, codeName, status, statusCode } = error as Error & Record<string, unknown>;
  const includesNested = depth < MAX_CAUSE_DEPTH;
  return {
    type,
    message: TYPES_WITH_LOGGED_MESSAGE.has(type) ? redactMessage(error.message) : undefined,
    code,
    codeName,
    status: status ?? statusCode,
    stack: listStackFrames(error),
    cause: includesNested && error.cause ? serializeError(error.cause, depth + 1) : undefined,
    errors:
      includesNested && error instanceof AggregateError
        ? error.errors.slice(0, MAX_AGGREGATED_ERRORS).map((nested) => serializeError(nested, depth + 1))
        : undefined,
  };
}

/** Creates the JSON logger. Pass an error as `err`, with a constant message and otherwise only ids. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: (error: unknown) => serializeError(error) } }, destination);
}
