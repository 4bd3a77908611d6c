import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { FONT_FAMILIES, PIN_COLORS, RADII } from '../../config/theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';

const REGULAR_GEOMETRY = { size: 46, radius: 15, glyphSize: 17, markInset: 1 };
const SELECTED_GEOMETRY = { size: 64, radius: 21, glyphSize: 22, markInset: 6 };

/** Repeats the state without colour. An open spot has no mark. */
const MARK_BY_STATE = { closed: '–', unknown: '?' };

export const getPinGeometry = isSelected =>
  isSelected ? SELECTED_GEOMETRY : REGULAR_GEOMETRY;

export const SpotPin = memo(function SpotPin({
  category,
  openState,
  isFlagged,
  isSelected,
}) {
  const { size, radius, glyphSize, markInset } = getPinGeometry(isSelected);
  const centre = { cx: size / 2, cy: size / 2 };
  const mark = `${isFlagged ? '!' : ''}${MARK_BY_STATE[openState] ?? ''}`;
  return (
    <View style={[layoutStyles.centred, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {isSelected && (
          <Circle
            {...centre}
            r={size / 2}
            fill={PIN_COLORS[openState]}
            opacity={0.22}
          />
        )}
        <Circle
          cx={centre.cx}
          cy={centre.cy + 1}
          r={radius + 2}
          fill={PIN_COLORS.mark}
          opacity={0.2}
        />
        {isFlagged && (
          <Circle {...centre} r={radius + 4} fill={PIN_COLORS.flagged} />
        )}
        <Circle
          {...centre}
          r={radius}
          fill={PIN_COLORS[openState]}
          stroke={PIN_COLORS.glyph}
          strokeWidth={2}
        />
      </Svg>
      <Icon name={category} size={glyphSize} color={PIN_COLORS.glyph} />
      {mark !== '' && (
        <View
          style={[
            layoutStyles.centred,
            styles.mark,
            { top: markInset, right: markInset },
          ]}
        >
          <Text allowFontScaling={false} style={styles.markText}>
            {mark}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    minWidth: 15,
    height: 15,
    paddingHorizontal: 2,
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.glyph,
  },
  markText: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 10,
    lineHeight: 14,
    color: PIN_COLORS.mark,
  },
});
