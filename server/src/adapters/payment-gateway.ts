import type { IncomingHttpHeaders } from 'node:http';

export interface OrderRequest {
  paymentId: string;
  amount: number;
  description: string;
  /** Where the hosted page sends the browser afterwards. */
  returnUrl: string;
}

export interface Order {
  gatewayRef: string;
  checkoutUrl: string;
}

export type OrderStatus = { gatewayRef: string; amount: number } & (
  { state: 'pending' | 'failed' } | { state: 'captured'; paidAt: Date }
);

export interface RefundRequest {
  /** The gateway must pay at most once for each `refundKey`. */
  refundKey: string;
  gatewayRef: string;
  amount: number;
}

export type RefundState = 'pending' | 'refunded' | 'failed';

/** All amounts are in paise. */
export interface PaymentGateway {
  createOrder(request: OrderRequest): Promise<Order>;
  getOrderStatus(gatewayRef: string): Promise<OrderStatus>;
  /** Returns undefined unless the signature in `headers` matches `rawBody` byte for byte. */
  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): OrderStatus | undefined;
  createRefund(request: RefundRequest): Promise<RefundState>;
  /** Returns undefined when the gateway never received `refundKey`. */
  getRefundStatus(refundKey: string): Promise<RefundState | undefined>;
}
