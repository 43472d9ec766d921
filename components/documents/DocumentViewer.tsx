import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PdfPages } from '@/components/files/PdfPages';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryFallback } from '@/components/query/QueryView';
import { useTemporaryFile } from '@/hooks/documents/useTemporaryFile';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { isPdf } from '@/utils/files';
import { ZoomableImage } from './ZoomableImage';

interface DocumentViewerProps {
  documentId: string;
  mediaType: string;
}

/** The file leaves the phone when the screen is covered or the app goes to the background. */
export function DocumentViewer(props: DocumentViewerProps): ReactNode {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive ? (
    <DocumentContent {...props} />
  ) : (
    <View className="flex-1 bg-canvas" />
  );
}

function DocumentContent({ documentId, mediaType }: DocumentViewerProps): ReactNode {
  const query = useTemporaryFile({
    path: `/documents/${encodeURIComponent(documentId)}/file`,
    fileName: `${documentId}.${mediaType.split('/')[1]}`,
    mimeType: mediaType,
  });
  if (query.data === undefined) {
    return (
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    );
  }
  return isPdf(mediaType) ? <PdfPages uri={query.data} /> : <ZoomableImage uri={query.data} />;
}
