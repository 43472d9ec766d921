import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  setUserRole,
  updateInstitute,
  type AdminHome,
  type AuditEvent,
  type Institute,
  type InstituteInput,
  type ListAuditEventsData,
  type Role,
  type RoleHolder,
} from '@/services/api/generated';
import {
  getAdminHomeOptions,
  getInstituteOptions,
  listAuditEventsInfiniteOptions,
  listRoleHoldersInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

const COUNT_REFRESH_INTERVAL_MS = 30_000;

export function useAdminHome(): UseQueryResult<AdminHome> {
  return useScreenQuery({ ...getAdminHomeOptions(), refetchInterval: COUNT_REFRESH_INTERVAL_MS });
}

export function useAuditEvents(query: ListAuditEventsData['query']): PagedQuery<AuditEvent> {
  return usePagedQuery(listAuditEventsInfiniteOptions({ query }));
}

export function useRoleHolders(search: string): PagedQuery<RoleHolder> {
  return usePagedQuery(listRoleHoldersInfiniteOptions({ query: { search } }));
}

export function useSetRole(userId: string): UseMutationResult<unknown, Error, Role> {
  return useMutation({
    mutationFn: (role: Role) => setUserRole({ path: { userId }, body: { role } }),
  });
}

/** Unlike `useInstitute`, always fetches, as `FreshQueryView` requires. */
export function useEditableInstitute(): UseQueryResult<Institute> {
  return useScreenQuery(getInstituteOptions());
}

export function useUpdateInstitute(): UseMutationResult<unknown, Error, InstituteInput> {
  return useMutation({ mutationFn: (body: InstituteInput) => updateInstitute({ body }) });
}
