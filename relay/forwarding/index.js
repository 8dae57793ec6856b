import websocket from '@fastify/websocket';
import { MAX_FRAME_BYTES } from '../../core/relay/envelope.js';
import { bearerOf } from '../api.js';
import { hangUp } from './connection.js';
import { HUB_TICK_MS } from './hub.js';

/** The WebSocket routes. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function forwarding(app, { hub }) {
  const timer = setInterval(() => {
    try {
      hub.tick();
    } catch (error) {
      // A database that cannot be read need not stop the audio.
      app.log.error(error);
    }
  }, HUB_TICK_MS).unref();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, perMessageDeflate: false },
    errorHandler(error, socket, request) {
      // ws names its own errors, and has already told the other end what was wrong with its frame.
      if (!('code' in error && String(error.code).startsWith('WS_ERR'))) request.log.error(error);
      hangUp(socket, 'relayStopped');
    },
    preClose() {
      clearInterval(timer);
      hub.close();
    },
  });

  for (const side of /** @type {const} */ (['operator', 'companion'])) {
    app.get(`/api/stations/:stationId/${side}`, { websocket: true }, (socket, request) => {
      const { stationId } = /** @type {{stationId: string}} */ (request.params);
      hub.admit(socket, { side, stationId, secret: bearerOf(request) });
    });
  }
}
