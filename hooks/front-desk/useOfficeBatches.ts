import type { Batch } from '@/services/api/generated';
import { getToday } from '@/utils/dates';
import { useManagedBatches } from '../admin/useManagedCatalogue';
import type { PagedQuery } from '../useScreenQuery';

function isBookableAtOffice({ status, endDate }: Batch): boolean {
  return status !== 'cancelled' && status !== 'completed' && endDate >= getToday();
}

/** A course's running and upcoming batches, earliest first. */
export function useOfficeBatches(courseId: string): PagedQuery<Batch> {
  // Without a stage, the server lists the latest start date first.
  const query = useManagedBatches({ courseId, limit: 200 });
  return { ...query, data: query.data?.filter(isBookableAtOffice).reverse() };
}
