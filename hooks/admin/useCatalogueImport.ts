import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  importCatalogue,
  type CatalogueImportKind,
  type CatalogueImportResult,
} from '@/services/api/generated';
import type { PickedFile } from '@/services/device/filePicker';
import { useDevice } from '../useDevice';
import { useShareRemoteFile } from '../useRemoteFile';
import { useUpload } from '../useUpload';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Android's file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

interface CatalogueImport {
  fileName: string | undefined;
  preview: CatalogueImportResult | undefined;
  isBusy: boolean;
  error: Error | null;
  chooseFile: () => void;
  saveRows: () => void;
  shareTemplate: () => void;
}

/** A chosen file is sent twice: for its preview, and again to be saved. */
export function useCatalogueImport(
  kind: CatalogueImportKind,
  onSaved: () => void,
): CatalogueImport {
  const { filePicker } = useDevice();
  const [chosenFile, setChosenFile] = useState<PickedFile>();
  const [preview, setPreview] = useState<CatalogueImportResult>();
  const template = useShareRemoteFile();
  const upload = useUpload({
    maxMegabytes: 2,
    send: ({ file, mode }: { file: PickedFile; mode: 'preview' | 'save' }, options) =>
      importCatalogue({ ...options, path: { kind }, body: { mode, file: file.formPart } }),
    onSuccess: (result) => (result.isSaved ? onSaved() : setPreview(result)),
  });
  const picker = useMutation({
    mutationFn: () => filePicker.pickFile([XLSX_MIME_TYPE, ...CSV_MIME_TYPES]),
    onSuccess(file) {
      if (file) {
        setChosenFile(file);
        setPreview(undefined);
        upload.start({ file, mode: 'preview' });
      }
    },
    meta: { skipInvalidation: true },
  });

  return {
    fileName: chosenFile?.name,
    preview,
    isBusy: upload.isUploading,
    error: picker.error ?? upload.error,
    chooseFile: () => picker.mutate(),
    saveRows: () => chosenFile && upload.start({ file: chosenFile, mode: 'save' }),
    shareTemplate: () =>
      template.mutate({
        path: `/admin/imports/${kind}/template`,
        fileName: `${kind}-template.xlsx`,
        mimeType: XLSX_MIME_TYPE,
      }),
  };
}
