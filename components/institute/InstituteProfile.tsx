import Anchor from 'lucide-react-native/icons/anchor';
import Award from 'lucide-react-native/icons/award';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CounterStrip, type Counter } from '@/components/ui/CounterStrip';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Institute } from '@/services/api/generated';
import { formatNumber } from '@/utils/money';
import { ContactButtons } from './ContactButtons';
import { PrivacyNoticeSheet } from './PrivacyNoticeSheet';

const DEFAULT_INTRODUCTION = 'STCW and competency courses for merchant-navy officers and ratings.';

const TOPICS = [
  { field: 'certification', title: 'Certification', icon: Award },
  { field: 'faculty', title: 'Faculty', icon: GraduationCap },
  { field: 'facilities', title: 'Simulators and facilities', icon: Radar },
  { field: 'placementRecord', title: 'Placement record', icon: Briefcase },
] as const;

function buildCounters({ foundingYear, graduateCount, placementPercent }: Institute): Counter[] {
  const counters: Counter[] = [];
  if (foundingYear !== null) {
    counters.push({ icon: Anchor, label: 'Founded', value: String(foundingYear) });
  }
  if (graduateCount !== null) {
    counters.push({ icon: Users, label: 'Trained', value: formatNumber(graduateCount) });
  }
  if (placementPercent !== null) {
    counters.push({ icon: Briefcase, label: 'Placed', value: `${placementPercent}%` });
  }
  return counters;
}

/** Leaves out whatever the office has not filled in. */
export function InstituteProfile({ institute }: { institute: Institute }): ReactNode {
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const counters = buildCounters(institute);
  return (
    <>
      <Text>{institute.introduction ?? DEFAULT_INTRODUCTION}</Text>
      <ContactButtons />
      {counters.length > 0 && <CounterStrip counters={counters} />}
      {TOPICS.filter(({ field }) => institute[field]).map(({ field, title, icon }) => (
        <Card key={field} rule="top">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text variant="cardTitle" role="heading" className="flex-1">
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{institute[field]}</Text>
        </Card>
      ))}
      {institute.address !== '' && (
        <Card>
          <DetailRow icon={MapPin} label="Address" value={institute.address} />
          <DetailRow icon={Receipt} label="GSTIN" value={institute.gstin} />
        </Card>
      )}
      <Button
        label="Privacy notice"
        variant="plain"
        isCompact
        onPress={() => setIsNoticeOpen(true)}
      />
      {isNoticeOpen && <PrivacyNoticeSheet onClose={() => setIsNoticeOpen(false)} />}
    </>
  );
}
