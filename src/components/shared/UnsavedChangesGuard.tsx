import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without a question when it becomes true. */
  isSaved: boolean;
}

/** Asks before any back navigation discards a form's changes. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
