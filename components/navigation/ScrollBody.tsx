import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl } from '@/components/query/useRefreshControl';
import { useBottomPadding } from './bottomPadding';

interface ScrollBodyProps extends PropsWithChildren {
  /** Full-bleed content above the padded body. */
  header?: ReactNode;
  /** Enables pull to refresh; usually `query.refetch`. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content: 16 dp margins, and sections 24 dp apart. */
export function ScrollBody({ header, onRefresh, children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      style={{ flex: 1 }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {header}
      <View
        className="w-full max-w-2xl gap-6 self-center px-4 pt-4"
        style={{ paddingBottom: useBottomPadding() }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
