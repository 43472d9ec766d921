import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentFiles } from '@/components/documents/DocumentFiles';

export default function DocumentTypeScreen(): ReactNode {
  const { type } = useLocalSearchParams<{ type: string }>();
  return <DocumentFiles type={type} />;
}
