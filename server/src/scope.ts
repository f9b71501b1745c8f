import type { Slot } from '@tuition/core/batches';
import type { WriteMode } from '@tuition/core/common';
import type { Language, Translate } from '@tuition/core/i18n';
import type { ClientSession, Db } from 'mongodb';
import type { Logger } from 'pino';
import type { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AccessLoader } from './access/AccessLoader';
import type { EnrolmentDocument, LinkedEnrolment, MemberDocument, WorkspaceDocument } from './access/store';
import type { TokenSigner } from './access/TokenSigner';
import type { CollectionDefinition, TenantDocument } from './db';
import type { KeyedQueue } from './db/KeyedQueue';
import type { ReadBatcher } from './db/ReadBatcher';
import type { DeferredInserts } from './db/ScopedCollection';
import type { ServerFeature } from './feature';
import type { Services } from './ports/Services';
import type { ChangeRelay } from './realtime/ChangeRelay';
import type { SocketServer } from './realtime/types';
import type { ServerSettings } from './settings';

/** What lives as long as the server process. */
export interface Runtime {
  settings: ServerSettings;
  services: Services;
  logger: Logger;
  database: Db;
  collections: CollectionDefinition[];
  features: ServerFeature[];
  tokens: TokenSigner;
  sockets: SocketServer;
  changeRelay: ChangeRelay;
  accessLoader: AccessLoader;
  writeQueue: KeyedQueue;
  /** Counts each session's requests in this process. A shared counter would cost every read a write. */
  requestLimiter: RateLimiterMemory;
  listeners: EventListeners[];
  /** Keyed by language code. */
  languages: Map<string, Language>;
}

export interface WriteRequest {
  mode: Exclude<WriteMode, 'idempotent'>;
  /** The client's idempotency key, prefixed with the user id. */
  recordId: string;
  requestHash: string;
  /** The key under which `serial` writes are queued. */
  queueKey: string;
  timeoutMs: number;
}

/** One unit of work: a request, a socket event or a job step. Every operation takes a scope first. */
export interface Scope {
  runtime: Runtime;
  /** The Clock's time when the work began. */
  now: Date;
  /** The `performance.now()` value after which database operations fail with 503. */
  deadline: number;
  readBatcher: ReadBatcher;
  /** For text that the server renders itself: mail, pages, sheets and PDFs. */
  language: Language;
  /** Shorthand for `language.translate`. */
  translate: Translate;
  /** Set for a route whose write mode is `manual`. */
  writeRequest?: WriteRequest;
  transaction?: {
    session: ClientSession;
    deferredInserts: DeferredInserts;
    commitCallbacks: (() => void | Promise<void>)[];
  };
}

export interface AccountScope extends Scope {
  userId: string;
  sessionId: string;
}

export interface EnrolledAccountScope extends AccountScope {
  /** The login's enrolments of every status, in every workspace. */
  linkedEnrolments: LinkedEnrolment[];
}

export interface WorkspaceScope extends Scope {
  /** Read before any transaction began: never enforce a limit on its counters. */
  workspace: WorkspaceDocument;
  /** The batch that the request names, as the guard read it. Use it through `getRequestedBatch`. */
  requestedBatch?: TenantDocument;
  /** The date of `now` in the workspace's time zone. */
  today: string;
  utcOffsetMinutes: number;
  /** Null in a job or a webhook. */
  userId: string | null;
}

/** The scope of a caller whom the guard admitted as staff or as a student. */
export interface CallerScope extends WorkspaceScope {
  userId: string;
  sessionId: string;
  /** Null when the caller was admitted as a student. */
  member: MemberDocument | null;
  /** The caller's enrolments that satisfy the access rule and the request's `studentId` and `batchId`. */
  enrolments: EnrolmentDocument[];
}

export interface StaffScope extends CallerScope {
  member: MemberDocument;
}

export interface StudentScope extends CallerScope {
  /** The first of `enrolments`. With `studentId` and `batchId` in the request, it is the only one. */
  enrolment: EnrolmentDocument;
}

export interface EnrolmentChange {
  /** Null for a new enrolment. */
  before: EnrolmentDocument | null;
  after: EnrolmentDocument;
  /** The enrolment that the student leaves for this one. */
  movedFromId?: string;
}

/** Facts that one feature emits and others react to, in the same transaction, without an import cycle. */
export interface DomainEvents {
  batchArchived: { batchId: string };
  /** Emitted before the batch document changes. */
  batchFeeChanging: { batchId: string; previousFeeInr: number; feeInr: number };
  batchScheduleChanged: { batchId: string; previousSchedule: Slot[]; schedule: Slot[] };
  liveClassEnded: {
    batchId: string;
    startedAt: Date;
    endedAt: Date;
    attendees: { studentId: string; durationSeconds: number }[];
  };
  /** Emitted after members are removed, or their role or batches change. */
  memberAccessChanged: { userIds: string[] };
  studentLoginRemoved: { studentId: string; userId: string };
  timeZoneChanged: Record<never, never>;
  planChanged: Record<never, never>;
  /** Emitted after any change to attendance, marks, due dates or late submissions in these batches. */
  progressChanged: { batchIds: string[] };
  questionContentRemoved: { contentId: string };
  /** Emitted after enrolments have become active or have ceased to be. */
  enrolmentAccessChanged: { changes: EnrolmentChange[] };
}

export type EventListeners = {
  [Name in keyof DomainEvents]?: (scope: WorkspaceScope, event: DomainEvents[Name]) => Promise<void> | void;
};
