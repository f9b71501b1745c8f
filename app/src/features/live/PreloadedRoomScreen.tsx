import { lazy, useState, type ComponentType } from 'react';
import type { RoomParams } from './room/useRoom';

let LoadedScreen: ComponentType<{ params: RoomParams }> | undefined;

export async function loadRoomScreen() {
  const screenModule = await import('./room/LiveRoomScreen');
  LoadedScreen = screenModule.default;
  return screenModule;
}

const LazyScreen = lazy(loadRoomScreen);

/**
 * Renders the room at once when `loadRoomScreen` has finished. A lazy component suspends even when its
 * module is loaded, and React then keeps the fallback for 300 ms, which would delay the first frame.
 */
export function PreloadedRoomScreen({ params }: { params: RoomParams }) {
  const [RoomScreen] = useState(() => LoadedScreen ?? LazyScreen);
  return <RoomScreen params={params} />;
}
