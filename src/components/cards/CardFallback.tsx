import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {getErrorMessage} from '../../services/api/errors';
import {EmptyState, ErrorState, LoadingState} from '../shared';

/** The content of a card's screen while `query` has no card: loading, failed or deleted. */
export function CardFallback({
  query,
}: {
  query: UseQueryResult<unknown>;
}): ReactElement {
  if (query.isPending) {
    return <LoadingState label="Opening the card…" />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Couldn't open this card"
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon="cards-outline"
      title="This card was removed"
      message="Go back to see your other cards."
    />
  );
}
