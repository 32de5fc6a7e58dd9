import http from 'node:http';
import { MODEL_BYTES } from './coachFakes';

/** Writes the headers of the requested range of `file`, and returns the body that belongs to them. */
export function writeRangeHeaders(request, response, file = MODEL_BYTES) {
  const [firstByte, lastByte] = request.headers.range.match(/\d+/g).map(Number);
  const body = file.subarray(firstByte, lastByte + 1);
  response.writeHead(206, {
    'Content-Length': body.length,
    'Content-Range': `bytes ${firstByte}-${lastByte}/${file.length}`,
  });
  return body;
}

function serveRange(request, response) {
  response.end(writeRangeHeaders(request, response));
}

/** A real HTTP server on loopback. Request N is answered by `handlers[N]`, or else correctly. */
export async function startModelServer() {
  const ranges: string[] = [];
  const handlers: http.RequestListener[] = [];
  const server = http.createServer((request, response) => {
    const handler = handlers[ranges.length] ?? serveRange;
    ranges.push(request.headers.range);
    handler(request, response);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}/model`,
    ranges,
    handlers,
    async close() {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
