import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { CertificateList } from './CertificateList';
import { DocumentChecklist } from './DocumentChecklist';
import { EnrolmentList } from './EnrolmentList';
import { ProfileBand } from './ProfileBand';
import { ReceiptList } from './ReceiptList';

const SECTIONS = [
  { value: 'enrolments', label: 'Enrolments', List: EnrolmentList },
  { value: 'receipts', label: 'Receipts', List: ReceiptList },
  { value: 'documents', label: 'Documents', List: DocumentChecklist },
  { value: 'certificates', label: 'Certificates', List: CertificateList },
] as const;

export function ProfileSections(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const { data: user } = useCurrentUser();
  const section = SECTIONS.find(({ value }) => value === params.section) ?? SECTIONS[0];
  return (
    <section.List
      header={
        <View>
          {user && <ProfileBand user={user} />}
          <UnderlineTabs
            options={[...SECTIONS]}
            value={section.value}
            onChange={(value) => router.setParams({ section: value })}
          />
        </View>
      }
    />
  );
}
