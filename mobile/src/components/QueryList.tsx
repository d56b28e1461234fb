import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useActiveTheme } from '../theme/ThemeScope';
import { QueryFallback, type QueryProgress } from './QueryFallback';
import { useBottomInset } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';
import { usePullToRefresh } from './usePullToRefresh';

interface ListQuery<Item> extends QueryProgress {
  data: Item[] | undefined;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  /** A query of items, or an infinite query that selects flattenPages. */
  query: ListQuery<Item>;
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  estimatedItemSize: number;
  onViewableItemsChanged?: LegendListProps<Item>['onViewableItemsChanged'];
  gap?: number;
  skeleton: ReactNode;
  emptyMessage: ReactNode;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
}

/** A virtualized list with its skeleton, error, empty, refresh and paging states. */
export function QueryList<Item>({
  query,
  gap = SPACING.sm,
  skeleton,
  emptyMessage,
  header,
  footer,
  ...listProps
}: QueryListProps<Item>) {
  const { colors } = useActiveTheme();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const refreshControl = usePullToRefresh(query.refetch);
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const { data, hasNextPage, fetchNextPage } = query;

  if (!data?.length) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        {header}
        {data ? (
          emptyMessage
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollBody>
    );
  }

  async function loadNextPage() {
    await fetchNextPage?.();
  }

  const nextPageStatus = (
    <View style={styles.nextPage}>
      <QueryFallback
        query={{
          error: query.error,
          isPaused: query.isPaused,
          refetch: loadNextPage,
        }}
        skeleton={<ActivityIndicator color={colors.primary} />}
      />
    </View>
  );

  return (
    <LegendList
      {...listProps}
      ref={listRef}
      data={data}
      recycleItems={false}
      // The list does not shrink for the keyboard, which would otherwise cover its last rows.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={hasNextPage ? () => void loadNextPage() : undefined}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: gap }}
      ListFooterComponent={hasNextPage ? nextPageStatus : footer}
      style={styles.list}
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  nextPage: { paddingVertical: SPACING.lg },
});
