import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useClearance } from './clearance';
import { usePullToRefresh, type Refresh } from './usePullToRefresh';

/** A page's body: a column inside the gutters. */
export function Scroll({ onRefresh, children }: { onRefresh?: Refresh; children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerClassName="grow"
    >
      <View className="grow gap-4 px-gutter pt-2" style={{ paddingBottom: useClearance() }}>
        {children}
      </View>
    </ScrollView>
  );
}
