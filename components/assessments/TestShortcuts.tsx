import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useActiveAttempt, useActiveTestIds } from '@/hooks/assessments/useLocalAttempts';
import { SyncBadge } from './SyncBadge';

export function TestShortcuts(): ReactNode {
  return (
    <View className="gap-2">
      {useActiveTestIds().map((testId) => (
        <ActiveAttemptRow key={testId} testId={testId} />
      ))}
      <ListRow
        leading={<IconTile icon={ClipboardList} />}
        title="Tests"
        caption="Your course tests and results"
        onPress={() => router.push('/tests')}
      />
      <ListRow
        leading={<IconTile icon={Trophy} />}
        title="Olympiad"
        caption="Compete with seafarers across India"
        onPress={() => router.push('/olympiad')}
      />
    </View>
  );
}

function ActiveAttemptRow({ testId }: { testId: string }): ReactNode {
  const attempt = useActiveAttempt(testId);
  if (!attempt) {
    return null;
  }
  return (
    <ListRow
      leading={<IconTile icon={Timer} isAccent />}
      overline={attempt.isLocked ? 'Test finished' : 'Test in progress'}
      title={attempt.paper.title}
      className="border-l-4 border-l-accent"
      onPress={() => router.push(`/tests/${testId}`)}
    >
      <SyncBadge attempt={attempt} />
    </ListRow>
  );
}
