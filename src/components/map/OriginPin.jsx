import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { PIN_COLORS } from '../../config/theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';

export const ORIGIN_PIN_SIZE = 42;

const CENTRE = { cx: ORIGIN_PIN_SIZE / 2, cy: ORIGIN_PIN_SIZE / 2 };

/** A dot for the user's position, or a larger one with a magnifier for a searched area. */
export function OriginPin({ isArea }) {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.centred, styles.frame]}>
      <Svg
        width={ORIGIN_PIN_SIZE}
        height={ORIGIN_PIN_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          {...CENTRE}
          r={ORIGIN_PIN_SIZE / 2}
          fill={PIN_COLORS.unknown}
          opacity={0.2}
        />
        <Circle
          {...CENTRE}
          r={isArea ? 13 : 8}
          fill={colors.primary}
          stroke={colors.onPrimary}
          strokeWidth={2.5}
        />
      </Svg>
      {isArea && (
        <Icon
          name="search"
          size={13}
          color={colors.onPrimary}
          strokeWidth={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: ORIGIN_PIN_SIZE, height: ORIGIN_PIN_SIZE },
});
