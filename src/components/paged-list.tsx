import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { LiveList } from '@/hooks/use-live-list';
import { getErrorMessage } from '@/utils/error-message';

import { ErrorState } from './error-state';
import { ListCell } from './list-section';
import { OfflineBanner } from './offline-banner';
import { SectionHeader } from './section-header';
import { SkeletonRows } from './skeleton-rows';

// FlashList's empty component cannot flex, so this height centers the empty and error states.
const PLACEHOLDER_HEIGHT_RATIO = 0.62;

export type PagedListSource<Item> = Pick<LiveList<Item>, 'items' | 'error' | 'retry'> &
  Partial<Pick<LiveList<Item>, 'loadMore' | 'isLoadingMore'>>;

interface PagedListProps<Item> {
  list: PagedListSource<Item>;
  /** The list's accessible name. */
  label: string;
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** `member` and `text` rows share one card; the other layouts draw their own. */
  layout: 'member' | 'text' | 'conversation' | 'video';
  errorTitle: string;
  emptyState: ReactElement;
  header?: ReactNode;
  /** A section heading between `header` and the rows. */
  title?: string;
  /** Shows the Offline banner above the list, with this text. */
  offlineDetail?: string;
  /** Space below the last row for the home indicator. */
  bottomInset?: number;
  /** Turns on pull to refresh. */
  onRefresh?(): void;
  isRefreshing?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A live list with its loading, empty and error states. It loads the next page on scroll. */
export function PagedList<Item>({ listRef, ...props }: PagedListProps<Item>): ReactNode {
  const { list, getKey, renderRow, layout, header, title, offlineDetail, bottomInset = 0 } = props;
  const colors = useColorTokens();
  const { height: windowHeight } = useWindowDimensions();
  const items = list.items ?? [];
  const isGrouped = layout === 'member' || layout === 'text';

  function renderPlaceholder(): ReactElement {
    if (list.items) {
      return props.emptyState;
    }
    return list.error ? (
      <ErrorState
        title={props.errorTitle}
        message={getErrorMessage(list.error)}
        onRetry={list.retry}
      />
    ) : (
      <SkeletonRows layout={layout} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      aria-label={props.label}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCell>
        ) : (
          <View style={styles.card}>{renderRow(item)}</View>
        )
      }
      ListHeaderComponent={
        <>
          {offlineDetail !== undefined && (
            <OfflineBanner detail={offlineDetail} style={styles.banner} />
          )}
          {header ? <View style={styles.header}>{header}</View> : null}
          {title !== undefined && items.length > 0 && (
            <SectionHeader title={title} style={styles.title} />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={{ minHeight: windowHeight * PLACEHOLDER_HEIGHT_RATIO }}>
          {renderPlaceholder()}
        </View>
      }
      ListFooterComponent={
        list.isLoadingMore ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.textSecondary}
            style={styles.spinner}
          />
        ) : null
      }
      onEndReached={list.loadMore}
      onRefresh={props.onRefresh}
      refreshing={props.isRefreshing}
      // A row that moves to the top, or a new search result, would otherwise be out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  banner: { marginBottom: SPACING.md },
  title: { paddingTop: SPACING.xs },
  card: { paddingBottom: SPACING.sm },
  spinner: { padding: SPACING.lg },
});
