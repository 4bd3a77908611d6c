import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';

/** A tinted section. */
export function Panel({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>
      {children}
    </View>
  );
}

/** A Panel for LinkRows, which bring their own vertical padding. */
export function ListPanel({ children }) {
  return <Panel style={styles.list}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card },
  list: { gap: 0, paddingVertical: SPACING.xs },
});
