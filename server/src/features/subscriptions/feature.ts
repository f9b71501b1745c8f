import { toApiError } from '../../errors';
import type { ServerFeature } from '../../feature';
import { authenticateSocket } from '../../realtime/authenticateSocket';
import { listChannels } from './listChannels';

export const subscriptionsFeature: ServerFeature = {
  registerSocketHandlers(runtime) {
    runtime.sockets.use(async (socket, next) => {
      try {
        socket.data.channels = await listChannels(await authenticateSocket(runtime, socket.handshake.auth));
        next();
      } catch (error) {
        next(new Error(toApiError(error).code));
      }
    });
    runtime.sockets.on('connection', (socket) => socket.join(socket.data.channels));
  },
};
