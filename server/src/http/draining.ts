import type { FastifyInstance } from 'fastify';

/** On close, lets requests finish and then drops the kept-alive connections that would hold the process. */
export function drainOnClose(app: FastifyInstance): void {
  let inFlight = 0;
  let closing = false;
  const dropIfDrained = () => {
    if (closing && inFlight === 0) app.server.closeAllConnections();
  };
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => {
      inFlight -= 1;
      dropIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    dropIfDrained();
  });
}
