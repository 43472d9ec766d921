import type { Pool } from 'pg';
import type {
  OrderStatus,
  RefundRequest,
  RefundState,
} from '../../src/adapters/payment-gateway.ts';

/**
 * The fake gateway's own books. They are in a separate PostgreSQL schema so that, like a real
 * gateway's, they outlive a server process and are the same for all of them.
 */
export class GatewayLedger {
  constructor(private readonly pool: Pool) {}

  async createTables(): Promise<void> {
    await this.pool.query(`
      create schema if not exists fake_gateway;
      create table if not exists fake_gateway.orders (
        gateway_ref text primary key, amount integer not null, paid_at timestamptz
      );
      create table if not exists fake_gateway.refunds (
        refund_key text primary key, gateway_ref text not null, amount integer not null, state text not null
      )`);
  }

  /** Records a capture at `paidAt`, or a failure when it is null. A capture is final. */
  async saveOutcome(gatewayRef: string, amount: number, paidAt: Date | null): Promise<void> {
    await this.pool.query(
      `insert into fake_gateway.orders values ($1, $2, $3)
       on conflict (gateway_ref) do update set paid_at = coalesce(orders.paid_at, excluded.paid_at)`,
      [gatewayRef, amount, paidAt],
    );
  }

  async findOutcome(gatewayRef: string): Promise<OrderStatus | undefined> {
    const { rows } = await this.pool.query<{ amount: number; paid_at: Date | null }>(
      'select amount, paid_at from fake_gateway.orders where gateway_ref = $1',
      [gatewayRef],
    );
    const [order] = rows;
    if (!order) {
      return undefined;
    }
    const { amount, paid_at: paidAt } = order;
    return paidAt
      ? { gatewayRef, amount, state: 'captured', paidAt }
      : { gatewayRef, amount, state: 'failed' };
  }

  async saveRefund(request: RefundRequest, state: RefundState): Promise<void> {
    await this.pool.query(
      'insert into fake_gateway.refunds values ($1, $2, $3, $4) on conflict do nothing',
      [request.refundKey, request.gatewayRef, request.amount, state],
    );
  }

  async resolvePendingRefunds(state: RefundState): Promise<void> {
    await this.pool.query("update fake_gateway.refunds set state = $1 where state = 'pending'", [
      state,
    ]);
  }

  async findRefundState(refundKey: string): Promise<RefundState | undefined> {
    const { rows } = await this.pool.query<{ state: RefundState }>(
      'select state from fake_gateway.refunds where refund_key = $1',
      [refundKey],
    );
    return rows[0]?.state;
  }

  async getTotals(): Promise<{ captured: number; refunded: number }> {
    const { rows } = await this.pool.query(`select
      (select coalesce(sum(amount), 0) from fake_gateway.orders where paid_at is not null) as captured,
      (select coalesce(sum(amount), 0) from fake_gateway.refunds where state = 'refunded') as refunded`);
    return rows[0];
  }
}
