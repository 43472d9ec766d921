import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { TopicItemList, TopicList } from '@/components/study/SubjectContents';

export default function SubjectScreen(): ReactNode {
  const { subject, topic } = useLocalSearchParams<{ subject: string; topic?: string }>();
  return topic ? (
    <FlowScreen overline={subject} title={topic}>
      <TopicItemList subject={subject} topic={topic} />
    </FlowScreen>
  ) : (
    <FlowScreen overline="Topics" title={subject}>
      <TopicList subject={subject} />
    </FlowScreen>
  );
}
