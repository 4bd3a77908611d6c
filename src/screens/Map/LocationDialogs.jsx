import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../components/common/PromptDialog';

/** Each prop is `{isVisible, onConfirm, onDismiss}`. */
export function LocationDialogs({ explanation, blocked }) {
  const { t } = useTranslation();
  return (
    <>
      {/* The system prompt that follows offers the choice, so this dialog has one button. */}
      <PromptDialog
        isVisible={explanation.isVisible}
        icon="locate"
        title={t('permission.explanationTitle')}
        body={t('permission.explanationBody')}
        action={{
          label: t('permission.continue'),
          onPress: explanation.onConfirm,
        }}
        hasCancelButton={false}
        onDismiss={explanation.onDismiss}
      />
      <PromptDialog
        isVisible={blocked.isVisible}
        icon="locationOff"
        title={t('permission.blockedTitle')}
        body={t('permission.blockedBody')}
        action={{
          label: t('permission.openSettings'),
          onPress: blocked.onConfirm,
        }}
        onDismiss={blocked.onDismiss}
      />
    </>
  );
}
