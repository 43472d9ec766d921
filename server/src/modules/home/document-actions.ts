import type { DatabaseScope } from '../../database/transaction.ts';
import { getDocumentChecklist } from '../documents/checklist.ts';
import type { ActionItem } from './schemas.ts';

export async function listDocumentActions(
  scope: DatabaseScope,
  userId: string,
): Promise<ActionItem[]> {
  const checklist = await getDocumentChecklist(scope, userId);
  return checklist
    .filter((item) => item.status === 'rejected')
    .map((item) => ({
      id: item.type,
      badge: { label: 'Rejected', tone: 'error' },
      title: item.label,
      reason: item.rejectReason ?? '',
      buttonLabel: 'Upload again',
      link: `/documents/${encodeURIComponent(item.type)}`,
    }));
}
