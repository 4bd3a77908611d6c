import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';

/**
 * A header, the content and an optional `footer`, clear of the system bars and the keyboard.
 * A screen with `onBack` is pushed, so it has no tab bar to cover the bottom inset.
 */
export function ScreenLayout({
  title,
  onBack,
  headerAccessory,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: onBack ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[
        layoutStyles.fill,
        insetStyle,
        { backgroundColor: colors.background },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="back"
              label={t('common.back')}
              color={colors.onSurface}
              onPress={onBack}
              style={styles.backButton}
            />
          )}
          <View
            style={[
              layoutStyles.fill,
              layoutStyles.spreadRow,
              !title && styles.untitled,
            ]}
          >
            {title && (
              <ThemedText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.4}
                style={layoutStyles.shrink}
              >
                {title}
              </ThemedText>
            )}
            {headerAccessory}
          </View>
        </View>
        {children}
        {footer && (
          <View style={[styles.footer, { borderTopColor: colors.surface }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  backButton: { marginLeft: -SPACING.md },
  untitled: { justifyContent: 'flex-end' },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
