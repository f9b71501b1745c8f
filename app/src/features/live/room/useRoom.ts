import type { LiveSessionParams, RoomView } from '@tuition/core/live';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApiClient } from '../../../api';
import { useAdapters } from '../../../ports/DeviceAdapters';
import { RoomClient } from '../client/RoomClient';
import type { RoomState } from '../client/roomState';

export type RoomParams = LiveSessionParams & { studentId?: string };

/** The props of each part of a room that has been joined. */
export interface JoinedRoom {
  client: RoomClient;
  state: RoomState;
  view: RoomView;
}

/** Stays in the room for as long as the calling screen is mounted. */
export function useRoom({ workspaceId, liveSessionId, studentId }: RoomParams) {
  const api = useApiClient();
  const { webRtc, serverUrl } = useAdapters();
  const client = useMemo(() => {
    async function fetchToken(): Promise<string> {
      return (await api.callRoute('live.createToken', { workspaceId, liveSessionId, studentId })).token;
    }
    return new RoomClient(webRtc, { serverUrl, fetchToken });
  }, [api, webRtc, serverUrl, workspaceId, liveSessionId, studentId]);

  useEffect(() => {
    client.joinRoom();
    return () => client.leaveRoom();
  }, [client]);

  return { client, state: useStore(client.store) };
}
