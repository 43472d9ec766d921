import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Clock } from '../../src/adapters/clock.ts';
import type {
  Order,
  OrderRequest,
  OrderStatus,
  PaymentGateway,
  RefundRequest,
  RefundState,
} from '../../src/adapters/payment-gateway.ts';
import { NotFoundError } from '../../src/errors.ts';
import { PAISE_PER_RUPEE } from '../../src/formats/money.ts';
import { hashWithKey } from '../../src/hashing.ts';
import type { GatewayLedger } from './gateway-ledger.ts';

export const SIGNATURE_HEADER = 'x-gateway-signature';
const WEBHOOK_SECRET = 'fake-gateway-webhook-secret';

export const gatewayFaultsSchema = z.object({
  /** These calls time out. `createRefund` pays first, as when only its response is lost. */
  timeouts: z
    .array(z.enum(['createOrder', 'getOrderStatus', 'createRefund', 'getRefundStatus']))
    .default([]),
  latencyMs: z.int().min(0).max(60_000).default(0),
  refundState: z.enum(['pending', 'refunded', 'failed']).default('refunded'),
});

type GatewayFaults = z.output<typeof gatewayFaultsSchema>;

export type OrderOutcome = 'success' | 'failure' | 'cancel';

/** A reference carries its payment id and amount, so an unpaid order needs no storage. */
export function parseGatewayRef(gatewayRef: string): { paymentId: string; amount: number } {
  const [, paymentId, amount] = /^order_([\da-f-]{36})_(\d+)$/.exec(gatewayRef) ?? [];
  if (!paymentId) {
    throw new NotFoundError('Order');
  }
  return { paymentId, amount: Number(amount) };
}

export function signWebhook(rawBody: string): string {
  return hashWithKey(WEBHOOK_SECRET, rawBody);
}

export class FakeGateway implements PaymentGateway {
  faults: GatewayFaults = gatewayFaultsSchema.parse({});
  createdOrderCount = 0;
  /** The Fairlead server that receives the webhooks. Set once it is listening. */
  serverUrl = '';

  constructor(
    readonly ledger: GatewayLedger,
    private readonly clock: Clock,
  ) {}

  async createOrder({ paymentId, amount, returnUrl }: OrderRequest): Promise<Order> {
    await this.simulateNetwork('createOrder');
    if (amount < PAISE_PER_RUPEE) {
      throw new Error(`Order amount ${amount} is below the minimum of ${PAISE_PER_RUPEE} paise`);
    }
    this.createdOrderCount += 1;
    const gatewayRef = `order_${paymentId}_${amount}`;
    return {
      gatewayRef,
      checkoutUrl: new URL(`/dev/gateway/orders/${gatewayRef}`, returnUrl).href,
    };
  }

  async getOrderStatus(gatewayRef: string): Promise<OrderStatus> {
    await this.simulateNetwork('getOrderStatus');
    const { amount } = parseGatewayRef(gatewayRef);
    return (await this.ledger.findOutcome(gatewayRef)) ?? { gatewayRef, amount, state: 'pending' };
  }

  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): OrderStatus | undefined {
    const text = rawBody.toString();
    if (headers[SIGNATURE_HEADER] !== signWebhook(text)) {
      return undefined;
    }
    return JSON.parse(text, (key, value) => (key === 'paidAt' ? new Date(value) : value));
  }

  async createRefund(request: RefundRequest): Promise<RefundState> {
    const state = request.amount < PAISE_PER_RUPEE ? 'failed' : this.faults.refundState;
    await this.ledger.saveRefund(request, state);
    await this.simulateNetwork('createRefund');
    return (await this.ledger.findRefundState(request.refundKey)) ?? state;
  }

  async getRefundStatus(refundKey: string): Promise<RefundState | undefined> {
    await this.simulateNetwork('getRefundStatus');
    return this.ledger.findRefundState(refundKey);
  }

  /** Records what the payer did and returns its event, without delivering a webhook. */
  async recordOutcome(gatewayRef: string, outcome: OrderOutcome): Promise<OrderStatus> {
    const { amount } = parseGatewayRef(gatewayRef);
    const paidAt = outcome === 'success' ? this.clock.now() : null;
    await this.ledger.saveOutcome(gatewayRef, amount, paidAt);
    const capture = paidAt && (await this.ledger.findOutcome(gatewayRef));
    return capture ?? { gatewayRef, amount, state: 'failed' };
  }

  /** Returns the HTTP status of the server's response. */
  async deliverWebhook(event: OrderStatus): Promise<number> {
    const body = JSON.stringify(event);
    const response = await fetch(`${this.serverUrl}/webhooks/payment-gateway`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signWebhook(body) },
      body,
    });
    await response.body?.cancel();
    return response.status;
  }

  async completeOrder(gatewayRef: string, outcome: OrderOutcome = 'success'): Promise<number> {
    return this.deliverWebhook(await this.recordOutcome(gatewayRef, outcome));
  }

  private async simulateNetwork(call: GatewayFaults['timeouts'][number]): Promise<void> {
    if (this.faults.latencyMs > 0) {
      await sleep(this.faults.latencyMs);
    }
    if (this.faults.timeouts.includes(call)) {
      throw new Error(`Fake gateway call ${call} timed out`);
    }
  }
}
