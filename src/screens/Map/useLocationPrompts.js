import { useState } from 'react';
import { useLocation } from '../../hooks/useLocation';

/** The steps of asking for the location permission. `dialogProps` are the props of LocationDialogs. */
export function useLocationPrompts() {
  const location = useLocation();
  /** @type {['systemPrompt' | 'blockedDialog' | null, Function]} */
  const [step, setStep] = useState(null);

  async function confirmExplanation() {
    setStep('systemPrompt');
    await location.requestPermission();
    setStep(null);
  }

  async function returnToPosition() {
    if ((await location.returnToPosition()) === 'blocked') {
      setStep('blockedDialog');
    }
  }

  function confirmBlockedDialog() {
    setStep(null);
    location.openSystemSettings();
  }

  return {
    isPermissionPending: location.needsExplanation || step === 'systemPrompt',
    returnToPosition,
    dialogProps: {
      explanation: {
        isVisible: location.needsExplanation,
        onConfirm: confirmExplanation,
        onDismiss: location.dismissExplanation,
      },
      blocked: {
        isVisible: step === 'blockedDialog' && !location.isGranted,
        onConfirm: confirmBlockedDialog,
        onDismiss: () => setStep(null),
      },
    },
  };
}
