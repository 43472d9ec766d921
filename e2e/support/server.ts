import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { splitInstant } from '../../utils/dates';

const DAY_MS = 86_400_000;

/** The development server on a scratch database, with shortcuts for arranging a test. */
export class TestServer {
  static async start({ port, args }) {
    const child = spawn(
      process.execPath,
      ['--import=tsx', 'dev/main.ts', `--scratch=e2e_${port}`, ...args],
      {
        cwd: 'server',
        env: { ...process.env, PORT: String(port) },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    const server = new TestServer(`http://localhost:${port}`, child);
    await expect(() => server.sendRequest('GET /health')).toPass({
      timeout: 90_000,
      intervals: [250],
    });
    return server;
  }

  constructor(url, child) {
    this.url = url;
    this.child = child;
  }

  async stop() {
    this.child.kill();
    await once(this.child, 'exit');
  }

  /** `route` is a method and a path, such as `GET /me`. Returns the JSON body of a success. */
  async sendRequest(route, { user, body } = {}) {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? undefined : response.json();
  }

  createUser(overrides = {}) {
    return this.sendRequest('POST /dev/users', { body: overrides });
  }

  /** Returns a signed-in test login, such as `student@example.com`. */
  signIn(email) {
    return this.sendRequest('POST /dev/sessions', { body: { email } });
  }

  /** Moves the server's clock forward, runs the jobs that are due, and returns the new time. */
  async advanceClock(advanceSeconds) {
    const { now } = await this.sendRequest('POST /dev/clock', { body: { advanceSeconds } });
    return new Date(now);
  }

  async getDateAfter(dayCount) {
    const { now } = await this.sendRequest('GET /dev/clock');
    return splitInstant(Date.parse(now) + dayCount * DAY_MS).date;
  }

  async createBatch({ course = {}, ...overrides } = {}) {
    const courseId =
      overrides.courseId ?? (await this.sendRequest('POST /dev/courses', { body: course })).id;
    const startDate = overrides.startDate ?? (await this.getDateAfter(40));
    return this.sendRequest('POST /admin/batches', {
      user: await this.createUser({ role: 'admin' }),
      body: {
        courseId,
        startDate,
        endDate: startDate,
        fee: 1_000_000,
        minPayment: 300_000,
        capacity: 24,
        facultyIds: [],
        ...overrides,
      },
    });
  }

  createHold(user, batch, paymentOption = 'full') {
    return this.sendRequest('POST /enrolments', {
      user,
      body: { batchId: batch.id, coinsUsed: 0, paymentOption, expectedNetFee: batch.fee },
    });
  }

  completeOrder(payment, outcome = 'success') {
    return this.sendRequest(`POST /dev/gateway/orders/${payment.gatewayRef}`, {
      body: { outcome },
    });
  }

  async createPaidBooking(user, batch, paymentOption) {
    const booking = await this.createHold(user, batch, paymentOption);
    await this.completeOrder(booking.payment);
    return booking;
  }

  async listMessages(recipient) {
    const { items } = await this.sendRequest(
      `GET /dev/messages?to=${encodeURIComponent(recipient)}`,
    );
    return items;
  }
}
