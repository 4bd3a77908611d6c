import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PromptDialog } from '../../components/common/PromptDialog';

/** Asks before the back button, Android's back key or iOS's back swipe discards typed text. */
export function DiscardDialog({ hasUnsentText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsentText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <PromptDialog
      isVisible={blockedAction !== null}
      icon="trash"
      title={t('report.discardTitle')}
      body={t('report.discardBody')}
      action={{
        label: t('report.discard'),
        tone: 'destructive',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
