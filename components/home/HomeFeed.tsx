import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PostRow } from '@/components/news/PostRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Home } from '@/services/api/generated';
import { ActionCard } from './ActionCard';
import { OfferBanner } from './OfferBanner';
import { UpcomingBatches } from './UpcomingBatches';

export function HomeFeed({ home }: { home: Home }): ReactNode {
  return (
    <>
      <ActionCard title="Needs your action" items={home.actionItems} />
      <UpcomingBatches batches={home.upcomingBatches} />
      {home.offers.map((offer) => (
        <OfferBanner key={offer.id} offer={offer} />
      ))}
      {home.latestPosts.length > 0 && (
        <Section
          title="Latest news"
          action={
            <Button
              label="All news"
              variant="plain"
              isCompact
              className="px-0"
              onPress={() => router.push('/news')}
            />
          }
        >
          {home.latestPosts.map((post) => (
            <PostRow key={post.id} post={post} />
          ))}
        </Section>
      )}
    </>
  );
}
