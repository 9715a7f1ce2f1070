import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_INSET, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { isAccessError } from './ErrorState';
import { LoadingState } from './LoadingState';
import { NextPageFooter } from './NextPageFooter';
import { QueryView } from './QueryView';
import { StaleDataBanner } from './StaleDataBanner';
import { ThemedRefreshControl } from './ThemedRefreshControl';

// FlashList anchors the visible rows by default, which would hide a row inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A virtualized list with pull to refresh. With the RTK Query result `query`, it also renders the
 * loading and error states and fetches the next page.
 */
export function PagedList({
  items,
  query,
  header,
  emptyState,
  isLoading = false,
  hasFloatingAction = false,
  contentContainerStyle,
  ...listProps
}) {
  const refresh = useRefresh(query?.isUninitialized ? undefined : query?.refetch);
  const paddingBottom =
    useBottomInset() + SPACING.lg + (hasFloatingAction ? FLOATING_BUTTON_INSET : 0);
  const visibleItems = isAccessError(query?.error) ? [] : items;
  const isStale = Boolean(query?.error) && visibleItems.length > 0;

  function renderEmptyState() {
    if (isLoading) return <LoadingState />;
    return query ? <QueryView query={query}>{() => emptyState}</QueryView> : emptyState;
  }

  function renderHeader() {
    return (
      <View style={styles.header}>
        {header}
        {isStale && <StaleDataBanner error={query.error} onRetry={query.refetch} />}
      </View>
    );
  }

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={visibleItems}
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom,
        ...contentContainerStyle,
      }}
      refreshControl={<ThemedRefreshControl {...refresh} />}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header || isStale ? renderHeader() : undefined}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={query && <NextPageFooter {...query} />}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

function ItemGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  gap: { height: 10 },
});
