import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, useTheme } from 'react-native-paper';
import { RADII } from '../../config/theme';
import { formatDate } from '../../utils/timeText';
import { ButtonPair } from '../common/ButtonPair';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Panel } from '../common/Panel';
import { PromptDialog } from '../common/PromptDialog';
import { MutedText, ThemedText } from '../common/ThemedText';

/** "Save all of Japan". `completed` and `unfinished` are each a Download or null. */
export function DownloadPanel({
  status,
  completed,
  unfinished,
  onStart,
  onRemove,
}) {
  const { t } = useTranslation();
  const startLabel = t(completed ? 'download.update' : 'download.save');
  const [isRemoveDialogVisible, setIsRemoveDialogVisible] = useState(false);

  function confirmRemoveDialog() {
    setIsRemoveDialogVisible(false);
    onRemove();
  }

  return (
    <Panel>
      <View style={layoutStyles.row}>
        <Icon name={completed ? 'success' : 'download'} />
        <View style={layoutStyles.fill}>
          <ThemedText variant="label">{t('download.title')}</ThemedText>
          {completed && (
            <ThemedText variant="captionBold" color="primary">
              {t('download.saved', {
                count: completed.spotCount,
                date: formatDate(completed.fetchedAt, t),
              })}
            </ThemedText>
          )}
          <MutedText>{t('download.description')}</MutedText>
        </View>
      </View>
      {status === 'failed' && <FieldError message={t('download.failed')} />}
      {status === 'running' ? (
        <DownloadProgress download={unfinished} />
      ) : (
        <ButtonPair
          secondary={
            (completed || unfinished) && {
              label: t('download.remove'),
              onPress: () => setIsRemoveDialogVisible(true),
            }
          }
          primary={{
            label: status === 'failed' ? t('common.retry') : startLabel,
            onPress: onStart,
          }}
        />
      )}
      <PromptDialog
        isVisible={isRemoveDialogVisible}
        icon="trash"
        title={t('download.removeTitle')}
        body={t('download.removeBody')}
        action={{
          label: t('download.removeConfirm'),
          tone: 'destructive',
          onPress: confirmRemoveDialog,
        }}
        onDismiss={() => setIsRemoveDialogVisible(false)}
      />
    </Panel>
  );
}

function DownloadProgress({ download }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = download?.savedTileCount
    ? download.savedTileCount / download.tileKeys.length
    : 0;
  const label = t('download.running', { percent: Math.floor(progress * 100) });
  return (
    <View style={layoutStyles.stack}>
      <ThemedText variant="captionBold" color="primary">
        {label}
      </ThemedText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={progress}
          style={[styles.bar, { backgroundColor: colors.background }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.full },
});
