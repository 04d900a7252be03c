// Tests run the source. This runs the build, in which lost decorator metadata would turn validation off.
import assert from 'node:assert/strict';
import type { ErrorBody } from '@mitaine/contract';
import { startBuiltServer } from '@mitaine/dev/built-server';
import { Cleanup } from '@mitaine/dev/cleanup';
import { scratchDatabase } from '@mitaine/dev/database';
import { localEnvironment } from '@mitaine/dev/settings';

const cleanup = new Cleanup();
try {
  const database = await scratchDatabase('ci');
  cleanup.add(() => database.drop());
  const server = cleanup.own(
    await startBuiltServer(localEnvironment({ DATABASE_URL: database.url })),
  );

  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: 'nobody', admin: true }),
  });
  assert.equal(response.status, 400);
  assert.deepEqual(((await response.json()) as ErrorBody).fields, {
    email: 'invalid_email',
    password: 'required',
    admin: 'unknown_field',
  });

  assert.equal(await server.close(), 0, 'SIGTERM did not end it cleanly.');
  console.log('The built server is healthy, refuses a bad body and stops.');
} finally {
  await cleanup.run();
}
