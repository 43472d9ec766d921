import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  deletePost,
  deletePostImage,
  savePost,
  uploadPostImage,
  type Post,
  type PostInput,
  type PostKind,
  type PostSummary,
} from '@/services/api/generated';
import {
  getPostOptions,
  listManagedPostsInfiniteOptions,
  listPostsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { PickedFile } from '@/services/device/filePicker';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';
import { useUpload } from '../useUpload';

/** A new image, null to remove the saved one, or undefined to keep it. */
export type ImageChange = PickedFile | null | undefined;

export function usePosts(kind?: PostKind): PagedQuery<PostSummary> {
  return usePagedQuery(listPostsInfiniteOptions({ query: { kind } }));
}

export function usePost(postId: string): UseQueryResult<Post> {
  return useScreenQuery(getPostOptions({ path: { postId } }));
}

export function useManagedPosts(): PagedQuery<PostSummary> {
  return usePagedQuery(listManagedPostsInfiniteOptions());
}

/** A new post gets its id here, so saving again after a failed upload adds no second post. */
export function useSavePost(
  savedPostId: string | undefined,
): (body: PostInput, image: ImageChange) => Promise<void> {
  const [path] = useState(() => ({ postId: savedPostId ?? randomUUID() }));
  const save = useMutation({ mutationFn: (body: PostInput) => savePost({ path, body }) });
  const removal = useMutation({ mutationFn: () => deletePostImage({ path }) });
  const upload = useUpload({
    maxMegabytes: 10,
    send: ({ file }: { file: PickedFile }, options) =>
      uploadPostImage({ ...options, path, body: { file: file.formPart } }),
  });
  return async (body, image) => {
    await save.mutateAsync(body);
    if (image) {
      await upload.startAsync({ file: image });
    } else if (image === null) {
      await removal.mutateAsync();
    }
  };
}

export function useDeletePost(postId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deletePost({ path: { postId } }) });
}
