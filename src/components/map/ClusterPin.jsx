import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';

export const CLUSTER_PIN_SIZE = MIN_TOUCH_SIZE;

export function ClusterPin({ spotCount }) {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.centred, styles.frame]}>
      <View
        style={[
          layoutStyles.centred,
          styles.circle,
          { backgroundColor: colors.card, borderColor: colors.primary },
        ]}
      >
        <ThemedText
          variant="captionBold"
          color="primary"
          allowFontScaling={false}
        >
          {spotCount}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: CLUSTER_PIN_SIZE, height: CLUSTER_PIN_SIZE },
  circle: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
