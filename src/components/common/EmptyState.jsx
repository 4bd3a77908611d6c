import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { ActionButton } from './ActionButton';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { MutedText, ThemedText } from './ThemedText';

/** An empty or error state. `action` is optional and holds the props of an ActionButton. */
export function EmptyState({ icon, title, body, action, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} />
      <ThemedText
        role="heading"
        variant="heading"
        style={[layoutStyles.centredText, styles.spaced]}
      >
        {title}
      </ThemedText>
      <MutedText variant="body" style={[layoutStyles.centredText, styles.body]}>
        {body}
      </MutedText>
      {children}
      {action && (
        <ActionButton style={[styles.spaced, styles.action]} {...action} />
      )}
    </View>
  );
}

/** An EmptyState that fits the Map's sheet. */
export function CompactEmptyState({ icon, title, body, action, children }) {
  return (
    <View style={styles.compactContainer}>
      <View style={layoutStyles.row}>
        <IconTile icon={icon} />
        <View style={layoutStyles.fill}>
          <ThemedText role="heading" variant="label">
            {title}
          </ThemedText>
          <MutedText>{body}</MutedText>
        </View>
      </View>
      {children}
      <ActionButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  spaced: { marginTop: SPACING.sm },
  body: { marginBottom: SPACING.xs },
  action: { paddingHorizontal: SPACING.xl },
  compactContainer: { gap: 10 },
});
