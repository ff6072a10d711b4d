import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a folder on loopback, with no special headers. Port 0 takes any free one. `fallback` supplies what it lacks. */
export async function serve(folder, port, fallback = folder) {
  const [first, second] = [folder, fallback].map((each) => sirv(each, { dev: true, etag: true }));
  const server = createServer((request, response) =>
    first(request, response, () => second(request, response)),
  ).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
