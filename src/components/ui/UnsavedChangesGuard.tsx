import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** While this is true, an attempt to leave waits: it continues if the save succeeds, and asks if it fails. */
  isSaving?: boolean;
  message?: string;
}

/** Asks before its screen is closed by the Back button, the Android back button or the iOS back swipe. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving = false,
  message,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedChanges, navigation]);

  if (!blockedAction || !hasUnsavedChanges || isSaving) return null;
  return (
    <DiscardChangesDialog
      message={message}
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
