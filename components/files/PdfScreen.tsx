import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, type ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryFallback } from '@/components/query/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useRole } from '@/hooks/account/useCurrentUser';
import { useRemoteFile } from '@/hooks/useRemoteFile';
import { useSharing } from '@/hooks/useSharing';
import type { RemoteFile } from '@/services/api/download';
import { PdfPages } from './PdfPages';

const PDF_MIME_TYPE = 'application/pdf';

interface PdfScreenProps {
  overline: string;
  title: string;
  file: Omit<RemoteFile, 'mimeType' | 'isTemporary'>;
  canShare?: boolean;
  /** Called when the file is on the phone. Pass a stable function. */
  onOpen?: () => void;
}

export function PdfScreen({
  overline,
  title,
  file,
  canShare = true,
  onOpen,
}: PdfScreenProps): ReactNode {
  // An admin opens other people's receipts and certificates. Only study material is immutable.
  const isTemporary = useRole() === 'admin' && !file.isImmutable;
  const { query, progress } = useRemoteFile({ ...file, isTemporary, mimeType: PDF_MIME_TYPE });
  const { shareFile } = useSharing();
  const uri = query.data;

  useEffect(() => {
    if (uri !== undefined) {
      onOpen?.();
    }
  }, [uri, onOpen]);

  if (uri === undefined) {
    return (
      <FlowScreen overline={overline} title={title}>
        {query.isFetching && <ProgressBar fraction={progress} label="Downloading" />}
        <QueryFallback query={query} />
      </FlowScreen>
    );
  }
  return (
    <FlowScreen
      overline={overline}
      title={title}
      action={
        canShare && (
          <IconButton
            icon={Share2}
            label="Share"
            onPress={() => void shareFile(uri, PDF_MIME_TYPE)}
          />
        )
      }
    >
      <PdfPages key={uri} uri={uri} />
    </FlowScreen>
  );
}
