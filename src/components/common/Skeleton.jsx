import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { RADII, SPACING } from '../../config/theme';
import { layoutStyles } from './layoutStyles';

const PULSE_DURATION_MS = 700;

/** Pulsing placeholders in the shape of list rows. */
export function Skeleton({ label, rowCount }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([createFade(0.45), createFade(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  const fillStyle = { backgroundColor: colors.surface };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={{ opacity }}
    >
      {Array.from({ length: rowCount }, (_value, rowIndex) => (
        <View key={rowIndex} style={[layoutStyles.row, styles.row]}>
          <View style={[styles.tile, fillStyle]} />
          <View style={[layoutStyles.fill, layoutStyles.stack]}>
            <View style={[styles.longLine, fillStyle]} />
            <View style={[styles.shortLine, fillStyle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
  tile: { width: 44, height: 44, borderRadius: RADII.card },
  longLine: { width: '75%', height: 16, borderRadius: RADII.button },
  shortLine: { width: '45%', height: 12, borderRadius: RADII.button },
});
