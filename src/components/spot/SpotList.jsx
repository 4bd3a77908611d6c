import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING, TAB_BAR_CLEARANCE } from '../../config/theme';
import { getOpeningSummary } from '../../utils/spotText';
import { SpotRow } from './SpotRow';

const getEntryKey = entry => entry.spot.id;

/** A virtualized list with pull to refresh. The remaining props go to each SpotListItem. */
export function SpotList({
  ref,
  entries,
  emptyState,
  isRefreshing,
  onRefresh,
  ...itemProps
}) {
  const { colors } = useTheme();
  return (
    <FlatList
      ref={ref}
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => <SpotListItem entry={item} {...itemProps} />}
      ListEmptyComponent={emptyState}
      windowSize={7}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

/** Reduces the clock and the favourites to the primitives that the memoized SpotRow compares. */
export function SpotListItem({ entry, nowMs, favouriteIds, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <SpotRow
      {...entry}
      {...getOpeningSummary(entry, nowMs, t)}
      isFavourite={favouriteIds.has(entry.spot.id)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: TAB_BAR_CLEARANCE + SPACING.sm,
  },
});
