import {useMutation, useQuery} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {useCollectionTotals} from './useCollection';
import {useUser} from './useSession';

/** Holds the id of the last user who dismissed the offer. */
const DISMISSAL_KEY = 'linkEmailOfferDismissal';

/** The offer to link an e-mail is due from an anonymous user's first saved card until they dismiss it. */
export function useLinkEmailOffer(): {
  isDue: boolean;
  dismissOffer: () => void;
} {
  const {keyValueStorage} = usePlatform();
  const user = useUser();
  const {data: totals} = useCollectionTotals();
  const dismissal = useQuery({
    queryKey: [DISMISSAL_KEY],
    queryFn: () => keyValueStorage.getItem(DISMISSAL_KEY),
  });
  const {mutate, isIdle} = useMutation({
    mutationFn: () => keyValueStorage.setItem(DISMISSAL_KEY, user.id),
    onSuccess: () => dismissal.refetch(),
  });
  return {
    isDue:
      user.isAnonymous &&
      Boolean(totals?.cardCount) &&
      isIdle &&
      dismissal.isSuccess &&
      dismissal.data !== user.id,
    dismissOffer: () => mutate(),
  };
}
