import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING, TONE_COLORS } from '../../config/theme';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { useAnnouncement } from '../common/useAnnouncement';

const VISIBLE_DURATION_MS = 3500;
const SLIDE_DURATION_MS = 250;

const FAILURE_APPEARANCE = { icon: 'error', ...TONE_COLORS.warning };
const APPEARANCE_BY_NAME = {
  reportSent: { icon: 'success', ...TONE_COLORS.open },
  dataCleared: { icon: 'success', ...TONE_COLORS.open },
  reportQueued: { icon: 'offline', ...TONE_COLORS.info },
  alreadyReported: { icon: 'info', ...TONE_COLORS.info },
  favouriteRemoved: { icon: 'star', ...TONE_COLORS.info },
};

/** Slides in when it mounts, and calls `onHidden` after it has slid out. `onUndo` is optional. */
export function Toast({ name, onUndo, onHidden }) {
  const notifierRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => notifierRef.current.showNotification({}), []);

  return (
    <NotifierRoot
      ref={notifierRef}
      omitGlobalMethodsHookup
      Component={ToastContent}
      componentProps={{ name, onUndo }}
      duration={VISIBLE_DURATION_MS}
      animationDuration={isMotionReduced ? 0 : SLIDE_DURATION_MS}
      // The notifier wraps its content in one touchable, which can receive the press instead of the button.
      onPress={onUndo}
      onHidden={onHidden}
    />
  );
}

function ToastContent({ name, onUndo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const message = t(`toast.${name}`);
  useAnnouncement(message);

  return (
    <View
      style={[
        layoutStyles.row,
        styles.toast,
        {
          marginTop: insets.top + SPACING.sm,
          backgroundColor: colors.card,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <IconTile
        size={36}
        {...(APPEARANCE_BY_NAME[name] ?? FAILURE_APPEARANCE)}
      />
      <ThemedText role="alert" variant="bodyBold" style={layoutStyles.fill}>
        {message}
      </ThemedText>
      {onUndo && (
        <Touchable
          aria-label={t('toast.undo')}
          onPress={onUndo}
          style={layoutStyles.centred}
        >
          <ThemedText variant="label" color="primary">
            {t('toast.undo')}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 60,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.toast,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.floating,
  },
});
