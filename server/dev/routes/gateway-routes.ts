import express, { Router } from 'express';
import { z } from 'zod';
import { formatRupees } from '../../src/formats/money.ts';
import { sendFile } from '../../src/http/file-response.ts';
import { html, renderHtmlPage } from '../../src/http/html-page.ts';
import { gatewayFaultsSchema, parseGatewayRef, type FakeGateway } from '../fakes/fake-gateway.ts';

const outcomeSchema = z.object({
  outcome: z.enum(['success', 'failure', 'cancel']),
  /** 0 drops the webhook, and more than 1 sends concurrent duplicates. */
  webhookCount: z.coerce.number().int().min(0).max(20).default(1),
});

export function createGatewayRouter(gateway: FakeGateway): Router {
  const router = Router();

  router.get('/orders/:gatewayRef', async (request, response) => {
    const { amount } = parseGatewayRef(request.params.gatewayRef);
    const form = html`<p>No real money moves on this page.</p>
      <dl>
        <dt>Amount</dt>
        <dd>${formatRupees(amount)}</dd>
      </dl>
      <form method="post">
        <button class="button" name="outcome" value="success">Pay</button>
        <button class="button secondary" name="outcome" value="failure">Fail</button>
        <button class="button secondary" name="outcome" value="cancel">Cancel</button>
        <p>
          <label><input type="checkbox" name="webhookCount" value="0" /> Drop the webhook</label>
        </p>
      </form>`;
    await sendFile(renderHtmlPage('Test gateway', form), response);
  });

  router.post('/orders/:gatewayRef', express.urlencoded(), async (request, response) => {
    const { gatewayRef } = request.params;
    const { outcome, webhookCount } = outcomeSchema.parse(request.body);
    const event = await gateway.recordOutcome(gatewayRef, outcome);
    const webhookStatuses = await Promise.all(
      Array.from({ length: webhookCount }, () => gateway.deliverWebhook(event)),
    );
    if (request.is('json')) {
      response.json({ webhookStatuses });
    } else {
      response.redirect(303, `/payments/${parseGatewayRef(gatewayRef).paymentId}/return`);
    }
  });

  router.put('/faults', async (request, response) => {
    gateway.faults = gatewayFaultsSchema.parse(request.body);
    await gateway.ledger.resolvePendingRefunds(gateway.faults.refundState);
    response.json(gateway.faults);
  });

  return router;
}
