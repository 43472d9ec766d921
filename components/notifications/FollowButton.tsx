import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useFollowCourse } from '@/hooks/notifications/useNotifications';
import { usePushPrompt } from '@/hooks/notifications/usePush';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toastStore';

/** `isFollowing` is undefined until the course has loaded. */
export function FollowButton({
  courseId,
  isFollowing,
}: {
  courseId: string;
  isFollowing: boolean | undefined;
}): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const follow = useFollowCourse(courseId);
  const { requestPermission } = usePushPrompt();
  if (isFollowing === undefined) {
    return null;
  }

  function confirmFollow(): void {
    showToast('We’ll tell you about new batches');
    requestPermission();
  }

  function toggleFollow(): void {
    if (!isSignedIn) {
      router.push('/sign-in');
    } else if (isFollowing) {
      follow.mutate(false);
    } else {
      follow.mutate(true, { onSuccess: confirmFollow });
    }
  }

  return (
    <Button
      label={isFollowing ? 'Following' : 'Follow'}
      icon={isFollowing ? Check : BellPlus}
      variant={isFollowing ? 'primary' : 'secondary'}
      isCompact
      isDisabled={!isOnline}
      isBusy={follow.isPending}
      onPress={toggleFollow}
    />
  );
}
