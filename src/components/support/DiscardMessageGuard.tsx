import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {ConfirmDialog} from '../shared';

/** Asks before the screen is left while `hasUnsentText` is true. */
export function DiscardMessageGuard({
  hasUnsentText,
}: {
  hasUnsentText: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsentText, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard this message?"
        message="It hasn't been sent."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
