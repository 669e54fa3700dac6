import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Sends the head of a note's request, and leaves its body to the test. */
export function startUpload(server, { accessToken }, bytes) {
  const upload = request(`${server.url}/notes/a`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'content-length': bytes,
      expect: '100-continue',
    },
  });
  const answer = once(upload, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { upload, answer, accepted: once(upload, 'continue') };
}
