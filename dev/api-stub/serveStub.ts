import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {ApiStub} from './ApiStub';

export interface StubServer {
  url: string;
  close(): void;
}

// The preview calls the stub from another origin, through `?apiUrl=`.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'If-None-Match',
  'Access-Control-Expose-Headers': 'ETag',
};

/** Serves `stub` on loopback. Port 0 takes any free port. */
export async function serveStub(stub: ApiStub, port = 0): Promise<StubServer> {
  const server = createServer(async (request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const {status, body, etag} = await stub.handleRequest(
      request.url ?? '/',
      request.headers['if-none-match'],
    );
    if (status === 0) {
      response.destroy();
      return;
    }
    response.writeHead(status, {
      ...CORS_HEADERS,
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
      ...(etag && {ETag: etag}),
    });
    response.end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
