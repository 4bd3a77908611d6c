import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** A warning strip. It is a button when it has `onPress`. */
export function Banner({ icon, message, onPress }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  const style = [styles.banner, { backgroundColor: colors.warning }];
  const content = (
    <>
      <Icon name={icon} size={16} color={colors.onWarning} />
      <ThemedText variant="caption" color="onWarning" style={layoutStyles.fill}>
        {message}
      </ThemedText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron" size={16} color={colors.onWarning} />
    </Touchable>
  ) : (
    <View accessible role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
