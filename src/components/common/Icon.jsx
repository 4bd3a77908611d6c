import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ICONS } from './icons';

/** A decorative icon; its control carries the label. */
export function Icon({
  name,
  size = 20,
  color,
  isFilled = false,
  strokeWidth = 2,
}) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  const strokeColor = color ?? colors.primary;
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
