import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import { ButtonPair } from './ButtonPair';
import { IconTile } from './IconTile';
import { MutedText, ThemedText } from './ThemedText';

/** `action` holds the props of the confirming ActionButton. */
export function PromptDialog({
  isVisible,
  icon,
  title,
  body,
  action,
  hasCancelButton = true,
  onDismiss,
}) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog
        visible={isVisible}
        dismissable={hasCancelButton}
        dismissableBackButton
        onDismiss={onDismiss}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} size={56} />
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          <MutedText variant="body">{body}</MutedText>
        </ScrollView>
        <View style={styles.actions}>
          <ButtonPair
            secondary={
              hasCancelButton && {
                label: t('common.cancel'),
                onPress: onDismiss,
              }
            }
            primary={action}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: RADII.sheet },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  actions: { padding: SPACING.xl },
});
