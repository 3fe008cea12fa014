import { createServer, type Server } from 'node:http';
import serveHandler from 'serve-handler';

/** Serves the exported browser preview on loopback. Port 0 picks a free port. */
export function startPreviewServer(port: number): Promise<Server> {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: 'dev/dist',
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  return new Promise((resolve) => server.listen(port, 'localhost', () => resolve(server)));
}
