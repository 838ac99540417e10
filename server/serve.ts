import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the slowest answer, which is the model's.
const SHUTDOWN_GRACE_MS = 20_000;
// Longer than a load balancer's usual 60 s, so that it never reuses a closed connection.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;

/** Lets the requests under way finish. A second signal ends the process at once. */
function stopOnSignal(server: Server) {
  const stop = () => {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    server.close(() => process.exit(0));
    setInterval(() => server.closeIdleConnections(), 100);
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** Listens until it is told to stop, and answers with the port that it got. */
export async function serve(app: RequestListener, port: number, host?: string) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app
  ).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  stopOnSignal(server);
  return (server.address() as AddressInfo).port;
}

export function refuseToStart(error: Error) {
  console.error(`Pain Exercise Therapy cannot start. ${error.message}`);
  process.exit(1);
}
