import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Role, User } from '@/services/api/generated';
import { getMeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useAccountStore } from '@/store/accountStore';
import { useScreenQuery } from '../useScreenQuery';

export function useIsSignedIn(): boolean {
  return useAccountStore((state) => state.session !== null);
}

export function useCurrentUser(): UseQueryResult<User> {
  return useScreenQuery({ ...getMeOptions(), enabled: useIsSignedIn() });
}

/** Undefined for a visitor. The role from sign-in stands until the server reports another. */
export function useRole(): Role | undefined {
  const session = useAccountStore((state) => state.session);
  const { data: user } = useQuery({
    ...getMeOptions(),
    enabled: session !== null,
    staleTime: 60_000,
  });
  return session ? (user?.role ?? session.role) : undefined;
}
