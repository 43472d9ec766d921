import type { TransactionScope } from '../../database/transaction.ts';

interface AuditEvent {
  /** Null when the server acts by itself. */
  actorId: string | null;
  /** `entity.verb`, such as `batch.created`. */
  action: `${string}.${string}`;
  entityId?: string;
  /** The user whose record changed. */
  subjectUserId?: string;
  /** A sentence for office staff. It holds no name, contact or typed reason: it outlives erasure. */
  summary: string;
}

export async function recordAuditEvent(
  transaction: TransactionScope,
  event: AuditEvent,
): Promise<void> {
  await transaction.database
    .insertInto('auditEvents')
    .values({ ...event, createdAt: transaction.clock.now() })
    .execute();
}
