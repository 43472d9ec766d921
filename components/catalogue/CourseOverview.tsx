import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { ContactButtons } from '@/components/institute/ContactButtons';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CATEGORY_LABELS } from '@/constants/catalogueLabels';
import type { CourseCategory, CourseDetail, CourseReference } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

const CATEGORY_ICONS: Record<CourseCategory, LucideIcon> = {
  basic: LifeBuoy,
  advanced: ShieldCheck,
  tanker: Fuel,
  simulator: Radar,
  competency: ShipWheel,
  refresher: RefreshCw,
};

export function CourseBanner({ course }: { course: CourseDetail }): ReactNode {
  return (
    <FeatureCard
      icon={CATEGORY_ICONS[course.category]}
      overline={`${CATEGORY_LABELS[course.category]} · ${formatCount(course.durationDays, 'day')}`}
    >
      <Text variant="title" color="brandText">
        {course.name}
      </Text>
      <Text variant="bodySmall" color="brandTextSecondary">
        {course.description}
      </Text>
    </FeatureCard>
  );
}

export function CourseFacts({ course }: { course: CourseDetail }): ReactNode {
  return (
    <>
      <Section title="Before you book">
        <Card>
          <DetailRow icon={UserCheck} label="Eligibility" value={course.eligibility} />
          <DetailRow
            icon={FileText}
            label="Required documents"
            value={course.requiredDocumentLabels.join('\n') || 'None'}
          />
          <DetailRow
            icon={CalendarClock}
            label="Certificate valid for"
            value={course.validityYears ? formatCount(course.validityYears, 'year') : null}
          />
          <DetailRow icon={BookMarked} label="STCW reference" value={course.stcwReference} />
        </Card>
        <ContactButtons />
      </Section>
      <RelatedCourses title="Take first" courses={course.prerequisites} />
      <RelatedCourses
        title="Renew with"
        courses={course.refreshers.filter(({ id }) => id !== course.id)}
      />
    </>
  );
}

function RelatedCourses({
  title,
  courses,
}: {
  title: string;
  courses: CourseReference[];
}): ReactNode {
  if (courses.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {courses.map(({ id, code, name }) => (
        <ListRow
          key={id}
          overline={code}
          title={name}
          onPress={() => router.push(`/courses/${id}`)}
        />
      ))}
    </Section>
  );
}
