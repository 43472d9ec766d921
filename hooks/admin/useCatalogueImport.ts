import { useState } from 'react';
import {
  importCatalogue,
  type CatalogueImportKind,
  type CatalogueImportResult,
} from '@/services/api/generated';
import type { PickedFile } from '@/services/device/filePicker';
import { usePickFile } from '../usePickFile';
import { useUpload } from '../useUpload';

interface CatalogueImport {
  fileName: string | undefined;
  preview: CatalogueImportResult | undefined;
  isBusy: boolean;
  error: Error | null;
  chooseFile: () => void;
  saveRows: () => void;
}

/** A chosen file is sent twice: for its preview, and again to be saved. */
export function useCatalogueImport(
  kind: CatalogueImportKind,
  onSaved: () => void,
): CatalogueImport {
  const [chosenFile, setChosenFile] = useState<PickedFile>();
  const [preview, setPreview] = useState<CatalogueImportResult>();
  const upload = useUpload({
    maxMegabytes: 2,
    send: ({ file, mode }: { file: PickedFile; mode: 'preview' | 'save' }, options) =>
      importCatalogue({ ...options, path: { kind }, body: { mode, file: file.formPart } }),
    onSuccess: (result) => (result.isSaved ? onSaved() : setPreview(result)),
  });
  const picker = usePickFile((file) => {
    setChosenFile(file);
    setPreview(undefined);
    upload.start({ file, mode: 'preview' });
  });

  return {
    fileName: chosenFile?.name,
    preview,
    isBusy: upload.isUploading,
    error: picker.error ?? upload.error,
    chooseFile: () => picker.mutate('anyFile'),
    saveRows: () => chosenFile && upload.start({ file: chosenFile, mode: 'save' }),
  };
}
