import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** A pressable row: `leading`, then the children, then an icon unless `trailingIcon` is null. */
export function LinkRow({
  leading,
  trailingIcon = 'chevron',
  style,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[layoutStyles.row, styles.row, style]}
      {...touchableProps}
    >
      {leading}
      <View style={layoutStyles.fill}>{children}</View>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={colors.onSurface} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
