import type { ReactNode } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInstitute } from '@/hooks/useInstitute';

export function PrivacyNoticeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const query = useInstitute();
  return (
    <Sheet title="Privacy notice" onClose={onClose}>
      <QueryView query={query}>{(institute) => <Text>{institute.privacyNotice}</Text>}</QueryView>
    </Sheet>
  );
}
