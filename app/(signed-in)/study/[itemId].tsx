import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StudyReader } from '@/components/study/StudyReader';

export default function StudyItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <StudyReader itemId={itemId} />;
}
