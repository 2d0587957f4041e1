import {MESSAGES} from '@mintgauge/core';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CardRow} from '../../components/cards/CardRow';
import {CollectionSummary} from '../../components/collection/CollectionSummary';
import {
  AppButton,
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useCollection, useCollectionTotals} from '../../hooks/useCollection';
import {useSync} from '../../hooks/useSync';
import type {TabScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import {SPACING} from '../../theme';

export function CollectionScreen({
  navigation,
}: TabScreenProps<'Collection'>): ReactElement {
  const {cards, isLoading, error, loadNextPage} = useCollection();
  const {data: totals} = useCollectionTotals();
  const {
    isFirstSyncPending,
    error: syncError,
    isRefreshing,
    refresh,
  } = useSync();
  const loadError = error ?? (isFirstSyncPending ? syncError : null);

  const renderContent = (): ReactElement => {
    if (cards.length > 0) {
      return (
        <FlashList
          data={cards}
          keyExtractor={card => card.id}
          renderItem={({item}) => (
            <CardRow
              card={item}
              onPress={() =>
                navigation.navigate('CardDetail', {cardId: item.id})
              }
            />
          )}
          ListHeaderComponent={totals && <CollectionSummary totals={totals} />}
          // New cards are inserted at the top and must come into view.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          onEndReached={loadNextPage}
          refreshing={isRefreshing}
          onRefresh={refresh}
        />
      );
    }
    if (loadError) {
      return (
        <ErrorState
          title="Couldn't load your collection"
          message={getErrorMessage(loadError)}
          onRetry={refresh}
        />
      );
    }
    if (isLoading || isFirstSyncPending) {
      return <LoadingState label="Loading your collection…" />;
    }
    return (
      <EmptyState
        icon="cards-outline"
        title={MESSAGES.emptyCollection}
        message="The cards you save appear here with their grades and values.">
        <AppButton
          icon="camera"
          label="Scan a card"
          onPress={() => navigation.navigate('Scan')}
        />
      </EmptyState>
    );
  };

  return (
    <Screen
      isScrollable={cards.length === 0}
      header={
        <>
          <ScreenHeader title="Collection" />
          <OfflineBanner />
        </>
      }>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: SPACING.md},
});
