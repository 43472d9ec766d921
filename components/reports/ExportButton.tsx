import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useShareRemoteFile } from '@/hooks/useRemoteFile';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function ExportButton({ path, baseName }: { path: string; baseName: string }): ReactNode {
  const sharing = useShareRemoteFile();
  return (
    <Button
      label="Export"
      icon={Download}
      variant="secondary"
      isCompact
      className="px-3"
      isBusy={sharing.isPending}
      onPress={() =>
        sharing.mutate({ path, fileName: `${baseName}.xlsx`, mimeType: XLSX_MIME_TYPE })
      }
    />
  );
}
