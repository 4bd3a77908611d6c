import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const CIRCLE_SIZE = 50;
const RING_WIDTH = 6;
const INDICATOR_SIZE = CIRCLE_SIZE + 2 * RING_WIDTH;
const SPRING = { duration: 350, dampingRatio: 0.75 };

/** `tabs` is an array of `{key, label, icon, onPress}`. */
export function TabBar({ tabs, activeIndex }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabWidth = useSafeAreaFrame().width / tabs.length;
  // Reanimated skips the spring under the system's reduced-motion setting.
  const indicatorOffset = useDerivedValue(
    () =>
      withSpring((activeIndex + 0.5) * tabWidth - INDICATOR_SIZE / 2, SPRING),
    [activeIndex, tabWidth],
  );
  const indicatorStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: indicatorOffset.value }] }),
    [indicatorOffset],
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ key, label, icon, onPress }, index) => {
        const isActive = index === activeIndex;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={onPress}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={colors.onSurfaceVariant} />
            <ThemedText
              variant={isActive ? 'smallBold' : 'small'}
              color={isActive ? 'primary' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
      <Animated.View
        style={[
          layoutStyles.centred,
          styles.indicator,
          { backgroundColor: colors.surface },
          indicatorStyle,
        ]}
      >
        <View
          style={[
            layoutStyles.centred,
            styles.circle,
            { backgroundColor: colors.primary },
          ]}
        >
          <Icon
            name={tabs[activeIndex].icon}
            size={24}
            color={colors.onPrimary}
          />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the screen show behind the rounded corners.
  bar: {
    flexDirection: 'row',
    marginTop: -RADII.chip,
    borderTopLeftRadius: RADII.chip,
    borderTopRightRadius: RADII.chip,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: -18,
    left: 0,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: RADII.full },
});
