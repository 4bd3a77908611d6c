import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { FilterChips } from '../../components/spot/FilterChips';
import { SpotList } from '../../components/spot/SpotList';
import { hasAttributeFilters } from '../../domain/filters';
import { useFilters } from '../../hooks/useFilters';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpotListProps } from '../../hooks/useSpotListProps';
import { useSurroundings } from '../../hooks/useSurroundings';
import { joinParts } from '../../utils/text';
import { NoSpotsInRadius } from '../common/NoSpotsInRadius';
import { NoticeBanners } from '../common/NoticeBanners';

export function NearbyScreen() {
  const { t } = useTranslation();
  const { entries, radiusKm, isRefreshing, refreshTiles } = useSurroundings();
  const { area, originNote } = useOrigin();
  const filterProps = useFilters();
  const listProps = useSpotListProps();
  const listRef = useRef(null);

  useScrollToTop(listRef);
  // A new search starts from its nearest spot; a position refresh keeps the scroll position.
  useEffect(
    () => listRef.current.scrollToOffset({ offset: 0, animated: false }),
    [area, filterProps.filters],
  );

  const note = joinParts([
    originNote,
    hasAttributeFilters(filterProps.filters) && t('card.filtered'),
  ]);
  const summary = (
    <View style={styles.summary}>
      {entries.length > 0 && (
        <MutedText maxFontSizeMultiplier={1.4}>
          {t('nearby.count', { count: entries.length, radiusKm })}
        </MutedText>
      )}
      {Boolean(note) && (
        <MutedText variant="small" maxFontSizeMultiplier={1.4}>
          {note}
        </MutedText>
      )}
    </View>
  );

  return (
    <ScreenLayout title={t('tabs.Nearby')} headerAccessory={summary}>
      <FilterChips {...filterProps} />
      <NoticeBanners />
      <SpotList
        ref={listRef}
        entries={entries}
        emptyState={<NoSpotsInRadius />}
        isRefreshing={isRefreshing}
        onRefresh={refreshTiles}
        {...listProps}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, alignItems: 'flex-end' },
});
