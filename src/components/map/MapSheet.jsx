import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  TAB_BAR_CLEARANCE,
} from '../../config/theme';
import { Touchable } from '../common/Touchable';

const HANDLE_HEIGHT = 22;

/**
 * A sheet that is never dismissed. Collapsed, it shows `card`; expanded, also `children`.
 * `onCardLayout` measures the height at which the whole card is visible.
 */
export function MapSheet({
  card,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  onCardLayout,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheetRef = useRef(null);
  const snapIndex = isExpanded ? 1 : 0;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  // Also recovers a sheet that mounted invisible, which happens on Android when JavaScript is busy.
  useEffect(
    () => sheetRef.current.snapToIndex(snapIndex),
    [snapIndex, snapPoints],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      // An accessible sheet would hide its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.card }]}
      onChange={index => onExpandedChange(index === 1)}
    >
      <BottomSheetScrollView showsVerticalScrollIndicator={false}>
        <View style={styles.section} onLayout={onCardLayout}>
          <Touchable
            aria-label={t('card.nextSpots')}
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.handle}
          >
            <View
              style={[styles.grip, { backgroundColor: colors.outlineVariant }]}
            />
          </Touchable>
          {card}
        </View>
        <View aria-hidden={!isExpanded} style={styles.section}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  section: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: TAB_BAR_CLEARANCE + SPACING.sm,
  },
  // The touch target extends over the top of the card.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    marginBottom: HANDLE_HEIGHT - MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  grip: { width: 48, height: 5, borderRadius: RADII.full },
});
