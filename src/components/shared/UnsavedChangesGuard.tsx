import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog';

export const DISCARD_CHANGES_TEXTS = {
  title: 'Discard your changes?',
  message: "They haven't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without a question when it becomes true. */
  isSaved?: boolean;
  texts?: typeof DISCARD_CHANGES_TEXTS;
}

/** Asks before any back navigation discards the user's input. Replacing the screen with the next step needs no question. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved = false,
  texts = DISCARD_CHANGES_TEXTS,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    data.action.type === 'REPLACE'
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmDialog
        {...texts}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
