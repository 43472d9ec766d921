import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DatabaseUnavailableError } from '../../src/database/kysely-pool.ts';
import { StatementNames } from '../../src/database/statement-names.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { createProxiedServer } from '../support/proxied-server.ts';
import { api, pool } from '../support/test-server.ts';

describe('a database outage', () => {
  it.each([
    ['get', '/health'],
    ['get', '/courses'],
    ['post', '/auth/request-code'],
  ])('answers %s %s with 503', async (method, path) => {
    const { api, proxy } = await createProxiedServer();
    proxy.stop();

    const response = await api[method](path).send({ contact: 'arjun@example.com' });

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('ends without a restart of the server', async () => {
    const { api, proxy } = await createProxiedServer();
    await api.get('/courses').expect(200);
    proxy.stop();
    await api.get('/courses').expect(503);

    await proxy.resume();

    expect((await api.get('/courses')).status).toBe(200);
  });

  it('fails an open transaction with DatabaseUnavailableError', async () => {
    const { context, proxy } = await createProxiedServer();

    const transaction = runInTransaction(context, async () => proxy.stop());

    await expect(transaction).rejects.toThrow(DatabaseUnavailableError);
  });

  it('includes a connection that PostgreSQL terminates', async () => {
    const { context } = await createProxiedServer();

    const query = sql`select pg_terminate_backend(pg_backend_pid())`.execute(context.database);

    await expect(query).rejects.toThrow(DatabaseUnavailableError);
  });
});

describe('prepared statements', () => {
  it('are prepared again after a migration changes their columns', async () => {
    const path = '/courses/00000000-0000-7000-8000-000000000001';
    await api.get(path).expect(404);
    await pool.query('alter table courses add column added_later text');
    onTestFinished(() => pool.query('alter table courses drop column added_later'));

    await api.get(path);

    expect((await api.get(path)).status).toBe(404);
  });

  it('are limited to 1,000 texts', () => {
    const statementNames = new StatementNames();

    const names = Array.from({ length: 1001 }, (_, index) =>
      statementNames.findName(`select $1 + ${index}`, 1),
    );

    expect(names.indexOf(undefined)).toBe(1000);
  });
});
