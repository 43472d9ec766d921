import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { TestCounters } from '@/components/assessments/TestCounters';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Footer } from '@/components/ui/Footer';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Olympiad } from '@/services/api/generated';
import { formatNumber, formatRupees } from '@/utils/money';
import { OlympiadAction } from './OlympiadAction';
import { OlympiadTimeline } from './OlympiadTimeline';

interface OlympiadEditionsProps {
  olympiads: Olympiad[];
  /** The newest edition is shown when this is undefined. */
  selectedId: string | undefined;
  onRefresh: () => Promise<unknown>;
}

export function OlympiadEditions({
  olympiads,
  selectedId,
  onRefresh,
}: OlympiadEditionsProps): ReactNode {
  const olympiad = olympiads.find(({ id }) => id === selectedId) ?? olympiads[0];
  if (!olympiad) {
    return (
      <EmptyState
        icon={Trophy}
        title="No Olympiad announced"
        description="The next edition will appear here with its dates and fee."
      />
    );
  }
  const { edition, fee, test, entry } = olympiad;
  const otherEditions = olympiads.filter((other) => other !== olympiad);
  return (
    <>
      <ScrollBody
        header={<Hero overline="National online competition" title={edition} />}
        onRefresh={onRefresh}
      >
        {entry && entry.rank !== null && (
          <FeatureCard overline="Your result" icon={Trophy}>
            <Text variant="display" color="brandText">
              Rank {formatNumber(entry.rank)}
            </Text>
            <Text variant="rowTitle" color="brandTextSecondary">
              Score {entry.attempt?.scorePercent}%
            </Text>
          </FeatureCard>
        )}
        <OlympiadTimeline olympiad={olympiad} />
        <ValueRow isInset label="Entry fee" value={fee === 0 ? 'Free' : formatRupees(fee)} />
        {test && <TestCounters test={test} />}
        <Text variant="bodySmall">
          The higher score ranks first, and then the shorter time. Everyone who takes the test gets
          an e-certificate.
        </Text>
        {otherEditions.length > 0 && (
          <Section title="Other editions">
            {otherEditions.map((other) => (
              <ListRow
                key={other.id}
                leading={<IconTile icon={Trophy} />}
                title={other.edition}
                caption={
                  other.entry?.rank ? `Your rank: ${formatNumber(other.entry.rank)}` : undefined
                }
                onPress={() => router.push(`/olympiad?olympiadId=${other.id}`)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
      <Footer>
        <OlympiadAction olympiad={olympiad} />
      </Footer>
    </>
  );
}
