import { createLazyScreen } from '../../navigation';

export const LazyRoomScreen = createLazyScreen(() => import('./room/LiveRoomScreen'));
