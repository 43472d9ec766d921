import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { EmptyState } from '@/components/ui/EmptyState';

/** For a screen whose record is missing from the list that it reads. */
export function RemovedRecord(): ReactNode {
  return (
    <EmptyState
      icon={FileX}
      title="No longer available"
      description="The institute has removed this."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
