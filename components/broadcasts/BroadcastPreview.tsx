import type { ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { goBack } from '@/components/navigation/goBack';
import { TOPIC_ICONS } from '@/components/notifications/topicIcons';
import { MessageRow } from '@/components/ui/MessageRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { AUDIENCE_LABELS, TOPIC_LABELS } from '@/constants/newsLabels';
import { useSendBroadcast } from '@/hooks/notifications/useBroadcasts';
import type { BroadcastInput } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/text';

interface BroadcastPreviewProps {
  broadcast: BroadcastInput;
  recipientCount: number;
  onClose: () => void;
}

export function BroadcastPreview({
  broadcast,
  recipientCount,
  onClose,
}: BroadcastPreviewProps): ReactNode {
  const recipients = formatCount(recipientCount, 'person', 'people');
  const sending = useSendBroadcast(() => {
    showToast(`Sending to ${recipients}`);
    goBack();
  });
  return (
    <Sheet title="Preview" onClose={onClose}>
      <MessageRow
        timestamp="Now"
        title={broadcast.title}
        body={broadcast.body}
        icon={TOPIC_ICONS[broadcast.topic]}
        label={TOPIC_LABELS[broadcast.topic]}
        readState="unread"
      />
      <ValueRow isInset label={AUDIENCE_LABELS[broadcast.audience]} value={recipients} />
      {recipientCount === 0 ? (
        <Notice tone="warning" message="Nobody would receive this. Choose another audience." />
      ) : (
        <OnlineButton
          label={`Send to ${recipients}`}
          busyLabel="Sending"
          isBusy={sending.isPending}
          error={sending.error}
          onPress={() => sending.mutate(broadcast)}
        />
      )}
    </Sheet>
  );
}
