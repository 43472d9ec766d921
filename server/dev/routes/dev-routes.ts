import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../src/context.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { parseContact } from '../../src/modules/users/contacts.ts';
import { createCourse, createSignedInUser } from '../factories.ts';
import type { AdjustableClock } from '../fakes/adjustable-clock.ts';
import type { FakeGateway } from '../fakes/fake-gateway.ts';
import type { Outbox } from '../fakes/outbox.ts';
import { runDueJobs } from '../run-jobs.ts';
import { createGatewayRouter } from './gateway-routes.ts';

interface Fakes {
  clock: AdjustableClock;
  gateway: FakeGateway;
  outbox: Outbox;
}

export function createDevRouter(context: Context, { clock, gateway, outbox }: Fakes): Router {
  const router = Router();
  router.use('/dev', express.json());
  router.use('/dev/gateway', createGatewayRouter(gateway));

  router.get('/dev/messages', (request, response) => {
    const { to } = z.object({ to: z.string().optional() }).parse(request.query);
    response.json({ items: outbox.listMessages(to && (parseContact(to)?.value ?? to)) });
  });

  router.get('/dev/clock', (_request, response) => {
    response.json({ now: clock.now() });
  });

  router.post('/dev/clock', async (request, response) => {
    const { advanceSeconds } = z.object({ advanceSeconds: z.number().min(0) }).parse(request.body);
    clock.advanceSeconds(advanceSeconds);
    await runDueJobs(context);
    response.json({ now: clock.now() });
  });

  // The rest is set-up for end-to-end tests.
  router.post('/dev/sessions', async (request, response) => {
    const { email } = z.object({ email: z.string() }).parse(request.body);
    const user = await context.database
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    response.json({ ...user, token: await createSession(context, user.id) });
  });

  router.post('/dev/users', async (request, response) => {
    response.json(await createSignedInUser(context, request.body));
  });

  router.post('/dev/courses', async (request, response) => {
    response.json(await createCourse(context, request.body));
  });

  return router;
}
