import { once } from 'node:events';
import { createServer } from 'node:http';
import { z } from 'zod';
import { defineEndpoint } from '@/domain/api/endpoint';
import { createHttpApi } from './http-api';

const echoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/items/:id',
  access: 'device',
  params: z.object({ id: z.string() }),
  response: z.object({ url: z.string(), authorization: z.string().optional() }),
});
const INPUT = { params: { id: 'a/b c' } };

let server;

async function startApi(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpApi(`http://127.0.0.1:${server.address().port}`);
}

function replyWith(status, body) {
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe('createHttpApi', () => {
  it('sends the token and the encoded path parameter', async () => {
    const api = await startApi(({ url, headers: { authorization } }, response) =>
      response.end(JSON.stringify({ url, authorization })),
    );

    await expect(api.call(echoEndpoint, INPUT, { token: 'abc' })).resolves.toEqual({
      url: '/items/a%2Fb%20c',
      authorization: 'Bearer abc',
    });
  });

  it("rejects with the server's error code", async () => {
    const api = await startApi(replyWith(403, '{"code":"forbidden","message":"No right"}'));

    await expect(api.call(echoEndpoint, INPUT)).rejects.toMatchObject({
      code: 'forbidden',
      status: 403,
    });
  });

  it.each([200, 401, 502])('takes a foreign page with status %i for no reply', async (status) => {
    const api = await startApi(replyWith(status, '<html>Accept the Wi-Fi terms</html>'));

    await expect(api.call(echoEndpoint, INPUT)).rejects.toMatchObject({
      code: 'invalid_response',
      status: 0,
    });
  });

  it('rejects with timeout when the server does not answer', async () => {
    const api = await startApi(() => undefined);

    await expect(api.call(echoEndpoint, INPUT, { timeoutMs: 50 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('rejects with network_error when the connection drops', async () => {
    const api = await startApi((request) => request.socket.destroy());

    await expect(api.call(echoEndpoint, INPUT)).rejects.toMatchObject({ code: 'network_error' });
  });
});
