import type {ReactNode} from 'react';
import {useLinkEmailOffer} from '../../hooks/useLinkEmailOffer';
import {LinkEmailPrompt} from './LinkEmailPrompt';

/** Offers an anonymous user who has saved a card to link an e-mail. */
export function LinkEmailOffer(): ReactNode {
  const {isDue, dismissOffer} = useLinkEmailOffer();
  return (
    isDue && (
      <LinkEmailPrompt
        reason="Without one, losing this phone means losing your collection"
        onDismiss={dismissOffer}
      />
    )
  );
}
