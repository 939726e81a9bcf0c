import { once } from 'node:events';
import { createServer } from 'node:http';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from './client.ts';

async function clientOf(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return createClient(
    axios.create({ baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false }),
  );
}

test('an id stays within its place in the path, and unknown fields of a reply are kept', async () => {
  const api = await clientOf((request, response) =>
    response.end(JSON.stringify({ url: request.url })),
  );
  expect(await api.getPost({ params: { id: '../me?x' } })).toEqual({ url: '/posts/..%2Fme%3Fx' });
});

test.each([200, 401, 502])(
  'a %d from something other than the API counts as unreachable',
  async (status) => {
    const api = await clientOf((_, response) =>
      response.writeHead(status).end('<html>Buy data</html>'),
    );
    await expect(api.getMe()).rejects.toMatchObject({ status: 0, code: 'unreachable' });
  },
);

test('an empty 200 in place of a reply counts as unreachable', async () => {
  const api = await clientOf((_, response) => response.end());
  await expect(api.refresh({ body: { refreshToken: 'token' } })).rejects.toMatchObject({
    status: 0,
  });
});
