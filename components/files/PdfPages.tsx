import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/hooks/useDevice';

/** Shows a local PDF with a page indicator. */
export function PdfPages({ uri }: { uri: string }): ReactNode {
  const { PdfView } = useDevice();
  const insets = useSafeAreaInsets();
  const [pageLabel, setPageLabel] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        title="This PDF did not open"
        description="It may be damaged or locked with a password."
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View className="flex-1 bg-canvas">
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onError={() => setHasFailed(true)}
      />
      {pageLabel !== undefined && (
        <View
          className="absolute self-center bg-brand px-3 py-2"
          style={{ bottom: insets.bottom + 16 }}
        >
          <Text variant="caption" color="brandText">
            {pageLabel}
          </Text>
        </View>
      )}
    </View>
  );
}
