import {MESSAGES} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSync} from '../../hooks/useSync';
import {getErrorMessage} from '../../services/api/errors';
import {AppButton, EmptyState, ErrorState, LoadingState} from '../shared';

interface CollectionPlaceholderProps {
  isLoading: boolean;
  error: Error | null;
}

/** The Collection tab while it has no card to show: failed, loading or empty. */
export function CollectionPlaceholder({
  isLoading,
  error,
}: CollectionPlaceholderProps): ReactElement | null {
  const navigation = useNavigation();
  const {isFirstSyncPending, error: syncError, refresh} = useSync();
  const loadError = error ?? (isFirstSyncPending ? syncError : null);
  if (loadError) {
    return (
      <ErrorState
        title="Couldn't load your collection"
        message={getErrorMessage(loadError)}
        onRetry={refresh}
      />
    );
  }
  if (isFirstSyncPending) {
    return <LoadingState label="Loading your collection…" />;
  }
  // The replica answers within a frame or two, so a spinner would only flash.
  if (isLoading) {
    return null;
  }
  return (
    <EmptyState
      icon="cards-outline"
      title={MESSAGES.emptyCollection}
      message="The cards you save appear here with their grades and values.">
      <AppButton
        icon="camera"
        label="Scan a card"
        onPress={() => navigation.navigate('Tabs', {screen: 'Scan'})}
      />
      <AppButton
        variant="text"
        icon="file-import-outline"
        label="Import a CSV file"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
