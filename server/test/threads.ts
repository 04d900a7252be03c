import { randomUUID } from 'node:crypto';
import { mediaForm } from '@mitaine/dev/multipart';
import { authorizationOf } from '@mitaine/dev/watch/identity';
import { httpClient, ok } from './http-client';

/** A member's thread of this type, with ways to use it as that member. */
export async function threadOf(user, family, type = 'child') {
  const summary = async () =>
    (await ok(user.get(`${family.path}/threads`))).find(
      thread => thread.type === type,
    );
  const { id } = await summary();
  const path = `${family.path}/threads/${id}`;
  const post = body => user.post(`${path}/messages`, body);
  return {
    id,
    path,
    summary,
    write: (body, id = randomUUID()) => post({ id, kind: 'text', body }),
    upload: (kind, content, id = randomUUID()) =>
      post(mediaForm({ id, kind }, content)),
    page: (query = '') => ok(user.get(`${path}/messages${query}`)),
    receipt: (sequence, read) =>
      ok(user.post(`${path}/receipts`, { sequence, read })),
  };
}

/** The routes by which a watch's media travels, called with its credentials. */
export function watchRoutes(server, watch) {
  const headers = { authorization: authorizationOf(watch) };
  const { get, post } = httpClient(server);
  return {
    download: path => get(path, undefined, headers),
    upload: (to, kind, content, id = randomUUID()) =>
      post('/watch/messages', mediaForm({ id, to, kind }, content), headers),
  };
}
