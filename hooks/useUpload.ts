import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { uploadFile, type UploadRequestOptions } from '@/services/api/upload';
import type { PickedFile } from '@/services/device/filePicker';
import { getErrorMessage, hasErrorCode } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { useDevice } from './useDevice';

interface UploadOptions<Variables, Data> {
  maxMegabytes: number;
  send: (variables: Variables, requestOptions: UploadRequestOptions) => Promise<{ data: Data }>;
  onSuccess?: (data: Data) => void;
}

export interface Upload<Variables, Data> {
  /** Reports a failure through `error`. */
  start: (variables: Variables) => void;
  /** Rejects on failure, for a form's `onSubmit`. */
  startAsync: (variables: Variables) => Promise<Data>;
  retry: () => void;
  cancel: () => void;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
}

/**
 * An upload continues after its screen closes, and a failure is then reported in a toast. A screen
 * may send a file again, so its copy is deleted once the screen has closed and the upload has ended.
 */
export function useUpload<Variables extends { file: PickedFile }, Data>({
  maxMegabytes,
  send,
  onSuccess,
}: UploadOptions<Variables, Data>): Upload<Variables, Data> {
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  const isMounted = useRef(false);
  const { filePicker } = useDevice();
  const [requestsByFile] = useState(() => new Map<PickedFile, Promise<unknown>>());
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      for (const [file, request] of requestsByFile) {
        void Promise.allSettled([request]).then(() => filePicker.deleteCopy(file));
      }
    };
  }, [filePicker, requestsByFile]);

  const mutation = useMutation({
    async mutationFn(variables: Variables) {
      abortController.current = new AbortController();
      setProgress(0);
      const options = {
        maxMegabytes,
        signal: abortController.current.signal,
        onProgress: setProgress,
      };
      const request = uploadFile(variables.file, options, (requestOptions) =>
        send(variables, requestOptions),
      );
      requestsByFile.set(variables.file, request);
      return (await request).data;
    },
    onSuccess,
    onError(error) {
      if (!isMounted.current && !hasErrorCode(error, 'cancelled')) {
        showToast(`The file was not uploaded. ${getErrorMessage(error)}`);
      }
    },
  });

  return {
    start: mutation.mutate,
    startAsync: mutation.mutateAsync,
    retry: () => mutation.variables && mutation.mutate(mutation.variables),
    cancel: () => abortController.current?.abort(),
    isUploading: mutation.isPending,
    progress,
    error: hasErrorCode(mutation.error, 'cancelled') ? null : mutation.error,
  };
}
