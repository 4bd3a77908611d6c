import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

/** An icon on a rounded square. `background` and `color` name theme colours. */
export function IconTile({
  icon,
  size = 44,
  background = 'surface',
  color = 'primary',
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        layoutStyles.centred,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={colors[color]} />
    </View>
  );
}
