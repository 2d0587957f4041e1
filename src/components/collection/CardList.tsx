import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import type {CardSelection} from '../../hooks/useCardSelection';
import type {CollectionLayout} from '../../hooks/useCollectionLayout';
import {useSync} from '../../hooks/useSync';
import type {CollectionCard} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';
import {CardRow} from '../cards/CardRow';
import {CardTile} from '../cards/CardTile';

const GRID_COLUMN_COUNT = 3;
/** FlashList's default on a phone. Its default in a browser doubles the off-screen rows that each sort renders. */
const DRAW_DISTANCE = 250;

interface CardListProps {
  cards: readonly CollectionCard[];
  layout: CollectionLayout;
  selection: CardSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
}

function getCardId(card: CollectionCard): string {
  return card.id;
}

/** The collection as a list or a grid. A long press starts selection mode, in which a tap toggles a card. */
export function CardList({
  cards,
  layout,
  selection: {selectedIds, toggleCard},
  header,
  emptyState,
  onEndReached,
}: CardListProps): ReactElement {
  const navigation = useNavigation();
  const {isRefreshing, refresh} = useSync();
  const isGrid = layout === 'grid';
  const openCard = useCallback(
    (cardId: string) => navigation.navigate('CardDetail', {cardId}),
    [navigation],
  );
  const renderCard = useCallback<ListRenderItem<CollectionCard>>(
    ({item}) => {
      const CardComponent = isGrid ? CardTile : CardRow;
      return (
        <CardComponent
          card={item}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? toggleCard : openCard}
          onLongPress={toggleCard}
        />
      );
    },
    [isGrid, selectedIds, toggleCard, openCard],
  );
  return (
    <FlashList
      key={layout}
      data={cards}
      keyExtractor={getCardId}
      renderItem={renderCard}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={isGrid && styles.gridHeader}
      ListEmptyComponent={emptyState}
      // New cards are inserted at the top and must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={isGrid ? styles.grid : styles.list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: SPACING.md},
  grid: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.md},
  gridHeader: {marginHorizontal: -SPACING.md},
});
