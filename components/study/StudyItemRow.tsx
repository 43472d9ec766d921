import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useSavedItem } from '@/hooks/study/useSavedItems';
import { useDevice } from '@/hooks/useDevice';
import type { StudyItem } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { describeFile, describeLock } from '@/utils/studyItems';

const KIND_ICONS = { note: FileText, paper: ClipboardList };
const SHAKE_OFFSETS = [-10, 10, -10, 0];

export function StudyItemRow({ item }: { item: StudyItem }): ReactNode {
  const { haptics } = useDevice();
  const isSaved = useSavedItem(item.id) !== undefined;
  const translateX = useSharedValue(0);

  function openItem(): void {
    if (!item.isLocked) {
      router.push(`/study/${item.id}`);
      return;
    }
    haptics.play('warning');
    translateX.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 50 }))),
    );
    showToast(describeLock(item));
  }

  return (
    <Animated.View style={{ transform: [{ translateX }] }}>
      <ListRow
        leading={<IconTile icon={item.isLocked ? Lock : KIND_ICONS[item.kind]} />}
        title={item.title}
        caption={item.isLocked ? describeLock(item) : describeFile(item)}
        onPress={openItem}
      >
        {item.isLocked && <Badge label="Enrolled only" />}
        {isSaved && !item.isLocked && <Badge label="Available offline" tone="success" />}
      </ListRow>
    </Animated.View>
  );
}
