import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { MutedText } from '../common/ThemedText';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <MutedText role="heading" variant="captionBold">
        {title}
      </MutedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.md },
});
