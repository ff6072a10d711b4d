import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a folder on loopback, with no special headers. Port 0 takes any free one. */
export async function serve(folder, port) {
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
