import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before the user leaves a screen with unsaved input, by any button or gesture. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={pendingAction !== undefined}
        onClose={() => setPendingAction(undefined)}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      />
    ),
  };
}
