import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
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
  const { colors } = useTheme();
  return (
    <Portal>
      {/* Paper's Dialog wraps this Modal, but cannot translate the backdrop's label. */}
      <Modal
        visible={isVisible}
        dismissable={hasCancelButton}
        dismissableBackButton
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={onDismiss}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.card },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} size={56} />
          <ThemedText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </ThemedText>
          <MutedText variant="body" style={styles.body}>
            {body}
          </MutedText>
          <ButtonPair
            secondary={
              hasCancelButton && {
                label: t('common.cancel'),
                onPress: onDismiss,
              }
            }
            primary={action}
          />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  content: { padding: SPACING.xl, gap: SPACING.md },
  body: { marginBottom: SPACING.md },
});
