import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeletePost } from '@/hooks/news/usePosts';
import { showToast } from '@/store/toastStore';

export function DeletePostButton({ postId }: { postId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePost(postId);

  function leaveScreen(): void {
    setIsConfirming(false);
    showToast('Post deleted');
    goBack();
  }

  return (
    <>
      <Button
        label="Delete post"
        variant="destructive"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete this post?"
          message="Students will no longer see it. This cannot be undone."
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveScreen })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
