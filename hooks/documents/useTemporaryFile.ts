import type { UseQueryResult } from '@tanstack/react-query';
import type { RemoteFile } from '@/services/api/download';
import { useRemoteFile } from '../useRemoteFile';

/** Yields the local URI of a file that stays on the phone only while the caller is mounted. */
export function useTemporaryFile(file: RemoteFile): UseQueryResult<string> {
  return useRemoteFile({ ...file, isTemporary: true }).query;
}
