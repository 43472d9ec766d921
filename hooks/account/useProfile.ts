import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  linkContact,
  requestCode,
  updateProfile,
  type LinkContactData,
  type ProfileInput,
} from '@/services/api/generated';

export function useUpdateProfile(): UseMutationResult<unknown, Error, ProfileInput> {
  return useMutation({ mutationFn: (body) => updateProfile({ body }) });
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (contact) => requestCode({ body: { contact } }),
    meta: { skipInvalidation: true },
  });
}

export function useLinkContact(): UseMutationResult<unknown, Error, LinkContactData['body']> {
  return useMutation({ mutationFn: (body) => linkContact({ body }) });
}
