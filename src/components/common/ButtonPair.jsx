import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { ActionButton } from './ActionButton';

/** Two ActionButtons side by side, which stack when their labels do not fit. `secondary` is optional. */
export function ButtonPair({ secondary, primary }) {
  return (
    <View style={styles.pair}>
      {secondary && (
        <ActionButton
          tone="secondary"
          style={styles.secondary}
          {...secondary}
        />
      )}
      <ActionButton style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  secondary: { flexGrow: 2 },
  primary: { flexGrow: 3 },
});
