import type { LiveServerEvents, RoomCloseReason, RoomView } from '@tuition/core/live';
import { isEqual } from 'es-toolkit';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { WorkspaceDocument } from '../../../access';
import { createScope, createWorkspaceScope } from '../../../access/crossWorkspace';
import { toApiError } from '../../../errors';
import type { Publication, Subscription } from '../../../ports/LiveRoom';
import type { Runtime, WorkspaceScope } from '../../../scope';
import { getCallerRole } from '../admission';
import { authorizeClaims, type RoleClaims } from '../roleTokens';
import type { LiveSessionDocument } from '../store';

/** A client's arguments are unvalidated until `liveRequestSchemas` has parsed them. */
export type ClientEvents = Record<string, (...values: unknown[]) => void>;

export interface SocketData {
  connection: RoomConnection;
}

interface Admission {
  claims: RoleClaims;
  /** As read at the handshake. Its audience never changes. */
  session: LiveSessionDocument;
  workspace: WorkspaceDocument;
}

/** One socket in a room, with the media that this process holds open for it. */
export class RoomConnection {
  readonly claims: RoleClaims;
  readonly subscriptionsByFeedId = new Map<string, Subscription>();
  publication: Publication | null = null;
  /** The view that was last sent. */
  view: RoomView | null = null;
  hasArrived = false;

  constructor(
    readonly runtime: Runtime,
    readonly socket: Socket<ClientEvents, LiveServerEvents, DefaultEventsMap, SocketData>,
    private readonly admission: Admission,
  ) {
    this.claims = admission.claims;
  }

  /** Matches the participant's document only while this socket is their current one. */
  get participantFilter() {
    const { liveSessionId, participantId } = this.claims;
    return { liveSessionId, participantId, connectionId: this.socket.id };
  }

  createScope(): WorkspaceScope {
    const scope = { ...createScope(this.runtime), userId: this.claims.userId };
    return createWorkspaceScope(scope, this.admission.workspace);
  }

  /** Closes the connection, and returns false, when its holder no longer has the role in their token. */
  async verifyAccess(): Promise<boolean> {
    try {
      const scope = await authorizeClaims(this.runtime, this.claims);
      if (getCallerRole(scope, this.admission.session, this.claims.isStudent) === this.claims.role)
        return true;
    } catch (error) {
      if (toApiError(error).status >= 500) throw error;
    }
    this.close('notAvailable');
    return false;
  }

  /** Sends `view` if it changed, and ends the subscriptions to feeds that it no longer lists. */
  updateView(view: RoomView): void {
    if (isEqual(view, this.view)) return;
    this.view = view;
    this.socket.emit('view', view);
    for (const feedId of this.subscriptionsByFeedId.keys()) {
      if (!this.canSeeFeed(feedId)) this.closeSubscription(feedId);
    }
  }

  canSeeFeed(feedId: string): boolean {
    return this.view?.others.some((participant) => participant.feedId === feedId) ?? false;
  }

  closeSubscription(feedId: string): void {
    this.subscriptionsByFeedId.get(feedId)?.close();
    this.subscriptionsByFeedId.delete(feedId);
  }

  closePublication(): void {
    this.publication?.close();
    this.publication = null;
  }

  closeMedia(): void {
    this.closePublication();
    for (const feedId of this.subscriptionsByFeedId.keys()) this.closeSubscription(feedId);
  }

  close(reason: RoomCloseReason): void {
    this.socket.emit('closed', reason);
    this.socket.disconnect();
  }
}
