import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { PrivacyNoticeSheet } from '@/components/institute/PrivacyNoticeSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareRemoteFile } from '@/hooks/useRemoteFile';
import { OFFLINE_MESSAGE } from '@/services/errors';

const DATA_FILE = {
  path: '/me/data',
  fileName: 'fairlead-data.json',
  mimeType: 'application/json',
};

export function PrivacyRows(): ReactNode {
  const [isReadingNotice, setIsReadingNotice] = useState(false);
  const isOnline = useIsOnline();
  const download = useShareRemoteFile();
  const downloadCaption = download.isPending ? 'Preparing your file' : 'Your records in one file';
  return (
    <Section title="Privacy">
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title="Privacy notice"
        caption="What we keep, and why"
        onPress={() => setIsReadingNotice(true)}
      />
      <ListRow
        leading={<IconTile icon={Download} />}
        title="Download my data"
        caption={isOnline ? downloadCaption : OFFLINE_MESSAGE}
        onPress={isOnline && !download.isPending ? () => download.mutate(DATA_FILE) : undefined}
      />
      {isReadingNotice && <PrivacyNoticeSheet onClose={() => setIsReadingNotice(false)} />}
    </Section>
  );
}
