import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DataSource } from '../../../hooks/useApiQuery';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import {
  EmptyPlaceholder,
  NoMatchPlaceholder,
  type EmptyPlaceholderProps,
} from '../../ui/EmptyPlaceholder';
import { GroupedRow } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { PendingDataPlaceholder } from './PendingDataPlaceholder';

interface ListSections<TItem> {
  /** Consecutive items with equal keys form a section. */
  getKey: (item: TItem) => string;
  /** Receives the section's first item. By default the key is the title. */
  renderHeader?: (item: TItem) => ReactNode;
}

export interface DataListProps<TItem> {
  source: DataSource<readonly TItem[]>;
  getItemKey: (item: TItem) => string;
  renderItem: (item: TItem) => ReactNode;
  /** `rows` joins each section's items into one card; with `cards` each item draws its own. */
  itemLayout?: 'rows' | 'cards';
  sections?: ListSections<TItem>;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: EmptyPlaceholderProps;
  /** True while a search or filter narrows the list; no items then means no match. */
  isFiltered?: boolean;
}

/** A virtualized list with paging, pull to refresh, and its loading, failed, empty and no-match states. */
export function DataList<TItem>({
  source,
  getItemKey,
  renderItem,
  itemLayout = 'rows',
  sections,
  header,
  empty,
  isFiltered,
}: DataListProps<TItem>): ReactNode {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(source.refetch);
  const items = source.data ?? [];

  function isSameSection(item: TItem, neighborIndex: number): boolean {
    const neighbor = items[neighborIndex];
    return neighbor !== undefined && sections?.getKey(neighbor) === sections?.getKey(item);
  }

  function renderCell({ item, index }: { item: TItem; index: number }): ReactElement {
    const isFirst = !isSameSection(item, index - 1);
    const isLast = !isSameSection(item, index + 1);
    return (
      <View style={[layout.column, (isLast || itemLayout === 'cards') && styles.spaced]}>
        {sections &&
          isFirst &&
          (sections.renderHeader?.(item) ?? <SectionTitle title={sections.getKey(item)} />)}
        {itemLayout === 'cards' ? (
          renderItem(item)
        ) : (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupedRow>
        )}
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!source.data) return <PendingDataPlaceholder source={source} />;
    return isFiltered ? <NoMatchPlaceholder /> : <EmptyPlaceholder {...empty} />;
  }

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        onEndReached={source.loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          header ? <View style={[layout.column, styles.spaced]}>{header}</View> : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          source.loadMore && !source.error ? <ActivityIndicator color={colors.primary} /> : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  spaced: { paddingBottom: spacing.gap },
});
