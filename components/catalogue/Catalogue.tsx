import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabScreen } from '@/components/navigation/TabScreen';
import { QueryList } from '@/components/query/QueryList';
import { LastUpdatedCaption } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { SearchInput } from '@/components/ui/SearchInput';
import { CATEGORY_LABELS } from '@/constants/catalogueLabels';
import { useCourses, type AshoreDates } from '@/hooks/catalogue/useCourses';
import type { CourseCategory } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { toOptions } from '@/utils/options';
import { searchCourses } from '@/utils/searchCourses';
import { AshoreDatesSheet } from './AshoreDatesSheet';
import { CourseRow } from './CourseRow';

type CategoryFilter = CourseCategory | 'all';

const CATEGORY_OPTIONS = toOptions({ all: 'All', ...CATEGORY_LABELS });

const CategoryChips = memo(Chips<CategoryFilter>);

function formatAshoreDates(dates: AshoreDates | undefined): string {
  return dates
    ? `${formatDate(dates.ashoreFrom, 'd MMM')} – ${formatDate(dates.ashoreUntil, 'd MMM')}`
    : 'Dates ashore';
}

export function Catalogue(): ReactNode {
  const [ashoreDates, setAshoreDates] = useState<AshoreDates>();
  const [isPickingDates, setIsPickingDates] = useState(false);
  return (
    <TabScreen
      title="Courses"
      action={
        <Button
          label={formatAshoreDates(ashoreDates)}
          icon={CalendarRange}
          variant={ashoreDates ? 'primary' : 'secondary'}
          isCompact
          className="mr-1 shrink"
          onPress={() => setIsPickingDates(true)}
        />
      }
    >
      <CourseSearch ashoreDates={ashoreDates} onClearDates={() => setAshoreDates(undefined)} />
      {isPickingDates && (
        <AshoreDatesSheet
          dates={ashoreDates}
          onChange={setAshoreDates}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </TabScreen>
  );
}

interface CourseSearchProps {
  ashoreDates: AshoreDates | undefined;
  onClearDates: () => void;
}

function CourseSearch({ ashoreDates, onClearDates }: CourseSearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const query = useCourses(ashoreDates);
  const courses = searchCourses(query.data ?? [], searchText).filter(
    (course) => category === 'all' || course.category === category,
  );
  const isFiltered = searchText !== '' || category !== 'all' || ashoreDates !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setCategory('all');
    onClearDates();
  }

  return (
    <>
      <View className="gap-3 border-b border-border pb-3">
        <View className="px-4">
          <SearchInput label="Search by code or name" value={searchText} onChange={setSearchText} />
        </View>
        <CategoryChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </View>
      <QueryList
        query={query}
        items={courses}
        header={<LastUpdatedCaption query={query} />}
        getKey={(course) => course.id}
        getSectionTitle={(course) => CATEGORY_LABELS[course.category]}
        renderItem={(course) => <CourseRow course={course} ashoreDates={ashoreDates} />}
        empty={
          isFiltered
            ? {
                icon: SearchX,
                title: 'No courses match',
                description: 'Try another word or wider dates.',
                action: { label: 'Show all courses', onPress: clearFilters },
              }
            : { icon: SearchX, title: 'No courses yet', description: 'Check again soon.' }
        }
      />
    </>
  );
}
