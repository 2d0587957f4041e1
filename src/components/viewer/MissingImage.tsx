import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {EmptyState, LoadingState} from '../shared';

/** Stands in for a photo that is not in the image cache. */
export function MissingImage(): ReactElement {
  return useIsOnline() ? (
    <LoadingState label="Loading the photo…" />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title="This photo isn't on your phone yet"
      message="Connect to the internet to see it."
    />
  );
}
