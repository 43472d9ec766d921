import { NotFoundError } from '../../errors.ts';
import type { SessionUser } from './sessions.ts';

export function assertOwnerOrAdmin(viewer: SessionUser, ownerId: string, entityName: string): void {
  if (viewer.id !== ownerId && viewer.role !== 'admin') {
    throw new NotFoundError(entityName);
  }
}
