import { once } from 'node:events';
import { createServer } from 'node:http';
import handleRequest from 'serve-handler';

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer((request, response) =>
    handleRequest(request, response, { public: 'dist/preview' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseURL: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
