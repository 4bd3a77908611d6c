import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MutedText } from '../../components/common/ThemedText';
import { MapSheet } from '../../components/map/MapSheet';
import { NearestCard } from '../../components/spot/NearestCard';
import { SpotListItem } from '../../components/spot/SpotList';
import { hasAttributeFilters } from '../../domain/filters';
import { useFilters } from '../../hooks/useFilters';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpotActions } from '../../hooks/useSpotActions';
import { useSpotListProps } from '../../hooks/useSpotListProps';
import { useSurroundings } from '../../hooks/useSurroundings';
import { joinParts } from '../../utils/text';
import { NoSpotsInRadius } from '../common/NoSpotsInRadius';

const NEXT_SPOT_COUNT = 5;

/** The nearest card and, when expanded, the next spots. It passes its props to MapSheet. */
export function NearestSheet(sheetProps) {
  const { t } = useTranslation();
  const { entries, nearest, loadStatus } = useSurroundings();
  const { area, originNote } = useOrigin();
  const { filters } = useFilters();
  const { openDirections } = useSpotActions();
  const listProps = useSpotListProps();
  const [isExpanded, setIsExpanded] = useState(false);

  // The expanded sheet would cover a newly chosen area.
  const [previousArea, setPreviousArea] = useState(area);
  if (area !== previousArea) {
    setPreviousArea(area);
    setIsExpanded(false);
  }

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsExpanded(false);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isExpanded]),
  );

  const nextEntries = entries
    .filter(entry => entry.spot !== nearest?.selected.spot)
    .slice(0, NEXT_SPOT_COUNT);
  const note = joinParts([
    originNote,
    hasAttributeFilters(filters) && t('card.filtered'),
  ]);
  const card =
    nearest && !nearest.isBeyondRadius ? (
      <NearestCard
        nearest={nearest}
        nowMs={listProps.nowMs}
        note={joinParts([
          note,
          loadStatus !== 'loaded' && t(`card.${loadStatus}`),
        ])}
        isApproximate={listProps.isApproximate}
        onOpenDetail={listProps.onOpenDetail}
        onOpenDirections={openDirections}
      />
    ) : (
      <View style={layoutStyles.stack}>
        {Boolean(note) && <MutedText variant="smallBold">{note}</MutedText>}
        <NoSpotsInRadius isCompact />
      </View>
    );

  return (
    <MapSheet
      card={card}
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
      {...sheetProps}
    >
      <View style={layoutStyles.stack}>
        <MutedText role="heading" variant="smallBold">
          {t(nextEntries.length > 0 ? 'card.nextSpots' : 'card.noNextSpots')}
        </MutedText>
        {nextEntries.map(entry => (
          <SpotListItem key={entry.spot.id} entry={entry} {...listProps} />
        ))}
      </View>
    </MapSheet>
  );
}
