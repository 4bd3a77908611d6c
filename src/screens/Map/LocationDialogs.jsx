import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../components/common/PromptDialog';
import { useLocation } from '../../hooks/useLocation';

export function LocationDialogs({
  isBlockedDialogVisible,
  onDismissBlockedDialog,
}) {
  const { t } = useTranslation();
  const {
    needsExplanation,
    dismissExplanation,
    requestPermission,
    openSystemSettings,
  } = useLocation();

  function confirmBlockedDialog() {
    onDismissBlockedDialog();
    openSystemSettings();
  }

  return (
    <>
      {/* The system prompt that follows offers the choice, so this dialog has one button. */}
      <PromptDialog
        isVisible={needsExplanation}
        icon="locate"
        title={t('permission.explanationTitle')}
        body={t('permission.explanationBody')}
        action={{ label: t('permission.continue'), onPress: requestPermission }}
        hasCancelButton={false}
        onDismiss={dismissExplanation}
      />
      <PromptDialog
        isVisible={isBlockedDialogVisible}
        icon="locationOff"
        title={t('permission.blockedTitle')}
        body={t('permission.blockedBody')}
        action={{
          label: t('permission.openSettings'),
          onPress: confirmBlockedDialog,
        }}
        onDismiss={onDismissBlockedDialog}
      />
    </>
  );
}
