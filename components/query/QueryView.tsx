import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Glyph } from '@/components/ui/Glyph';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, hasErrorCode, OFFLINE_MESSAGE } from '@/services/errors';
import { formatInstant } from '@/utils/dates';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its loading, error or offline state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found', 'forbidden')) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <StaleDataStrip query={query} />
      {children(query.data)}
    </>
  );
}

/** For an editor: waits for fresh data, so that saving never writes back cached values. */
export function FreshQueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const [initialUpdatedAt] = useState(query.dataUpdatedAt);
  const isFresh = query.dataUpdatedAt !== initialUpdatedAt;
  return isFresh && query.data !== undefined ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} />
  );
}

export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        description="This is not saved on your phone yet. Connect to load it."
      />
    );
  }
  if (!query.error || query.isFetching) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={CloudAlert}
      title="This did not load"
      description={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** Shown while the data is current. Otherwise `StaleDataStrip` gives the same time. */
export function LastUpdatedCaption({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!useIsOnline() || query.error || query.data === undefined) {
    return null;
  }
  return (
    <Text variant="caption" className="px-4 pt-3">
      Last updated {formatInstant(query.dataUpdatedAt)}
    </Text>
  );
}

export function StaleDataStrip({ query }: { query: QueryState<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  const isUnreachable = !isOnline || hasErrorCode(query.error, 'unreachable');
  return (
    <View
      aria-live="polite"
      className="min-h-12 flex-row items-center gap-3 bg-warningSurface px-4"
    >
      <Glyph icon={isUnreachable ? WifiOff : CloudAlert} color="warning" />
      <View className="flex-1 py-1">
        <Text variant="label" color="warning">
          {isUnreachable ? OFFLINE_MESSAGE : 'Could not refresh'}
        </Text>
        <Text variant="caption" color="warning">
          Last updated {formatInstant(query.dataUpdatedAt)}
        </Text>
      </View>
      {isOnline && (
        <Button label="Retry" variant="plain" isCompact onPress={() => void query.refetch()} />
      )}
    </View>
  );
}
