import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '@/components/query/useRefreshControl';
import { Entrance } from '@/components/ui/Entrance';
import { useFooterHeight } from '@/components/ui/Footer';
import { useBottomPadding } from './bottomPadding';

// Between the caret and the footer: room for the rest of the field and its error.
const FIELD_CLEARANCE = 48;

interface ScrollBodyProps extends PropsWithChildren {
  /** Full-bleed content above the padded body. */
  header?: ReactNode;
  /** Enables pull to refresh; usually `query.refetch`. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content: 16 dp margins, and sections 24 dp apart. */
export function ScrollBody({ header, onRefresh, children }: ScrollBodyProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={useFooterHeight() + FIELD_CLEARANCE}
      style={{ flex: 1 }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {header}
      <Entrance>
        <View
          className="w-full max-w-2xl gap-6 self-center px-4 pt-4"
          style={{ paddingBottom: useBottomPadding() }}
        >
          {children}
        </View>
      </Entrance>
    </KeyboardAwareScrollView>
  );
}
