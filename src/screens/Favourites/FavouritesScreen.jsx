import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { MutedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SpotList } from '../../components/spot/SpotList';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { useFavourites } from '../../hooks/useFavourites';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpotListProps } from '../../hooks/useSpotListProps';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const {
    entries,
    offlineDataTimestamp,
    isRefreshing,
    refreshTiles,
    removeFavouriteWithUndo,
  } = useFavourites();
  const { originNote } = useOrigin();
  const listProps = useSpotListProps();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const emptyState = (
    <EmptyState
      icon="star"
      title={t('favourites.emptyTitle')}
      body={t('favourites.emptyBody')}
      action={{
        label: t('favourites.emptyAction'),
        onPress: () => navigation.navigate(ROUTES.NEARBY),
      }}
    />
  );

  return (
    <ScreenLayout
      title={t('tabs.Favourites')}
      headerAccessory={
        entries.length > 0 &&
        originNote && <MutedText variant="small">{originNote}</MutedText>
      }
    >
      {offlineDataTimestamp && (
        <View style={styles.banner}>
          <OfflineBanner
            dataTimestamp={offlineDataTimestamp}
            nowMs={listProps.nowMs}
          />
        </View>
      )}
      <SpotList
        ref={listRef}
        entries={entries}
        emptyState={emptyState}
        showsPrefecture
        isRefreshing={isRefreshing}
        onRefresh={refreshTiles}
        {...listProps}
        onToggleFavourite={removeFavouriteWithUndo}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg },
});
