import { useFocusEffect } from '@react-navigation/native';
import type { LiveSessionParams, RoomView } from '@tuition/core/live';
import { useCallback, useMemo } from 'react';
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

/** Stays in the room while the calling screen has focus, so that no camera or microphone runs behind another screen. */
export function useRoom({ workspaceId, liveSessionId, studentId }: RoomParams) {
  const api = useApiClient();
  const { webRtc, serverUrl } = useAdapters();
  const client = useMemo(() => {
    async function fetchToken(): Promise<string> {
      return (await api.callRoute('live.createToken', { workspaceId, liveSessionId, studentId })).token;
    }
    return new RoomClient(webRtc, { serverUrl, fetchToken });
  }, [api, webRtc, serverUrl, workspaceId, liveSessionId, studentId]);

  useFocusEffect(
    useCallback(() => {
      client.joinRoom();
      return () => client.leaveRoom();
    }, [client]),
  );

  return { client, state: useStore(client.store) };
}
