import {type ReactElement, useState} from 'react';
import {CardList} from '../../components/collection/CardList';
import {CollectionPlaceholder} from '../../components/collection/CollectionPlaceholder';
import {CollectionSummary} from '../../components/collection/CollectionSummary';
import {FilterBar} from '../../components/collection/FilterBar';
import {NoMatchState} from '../../components/collection/NoMatchState';
import {SelectionActions} from '../../components/collection/SelectionActions';
import {SelectedCardsHeader} from '../../components/collection/SelectedCardsHeader';
import {SortBar} from '../../components/collection/SortBar';
import {PortfolioSummary} from '../../components/portfolio/PortfolioSummary';
import {
  AppIconButton,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useCardSelection} from '../../hooks/useCardSelection';
import {useCollection, useCollectionTotals} from '../../hooks/useCollection';
import {useCollectionLayout} from '../../hooks/useCollectionLayout';
import type {TabScreenProps} from '../../navigation/routes';
import {
  type CollectionFilter,
  DEFAULT_SORT,
} from '../../services/replica/collectionQuery';

export function CollectionScreen({
  navigation,
}: TabScreenProps<'Collection'>): ReactElement {
  const [filter, setFilter] = useState<CollectionFilter>({});
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [layout, setLayout] = useCollectionLayout();
  const selection = useCardSelection();
  const {cards, isLoading, error, loadNextPage} = useCollection(filter, sort);
  const {data: totals} = useCollectionTotals(filter);
  const {data: unfilteredTotals} = useCollectionTotals();
  const {selectedIds} = selection;
  const hasCards = !isLoading && !error && Boolean(unfilteredTotals?.cardCount);
  const isFiltered = Object.values(filter).some(value => value !== undefined);
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  const header = selectedIds ? (
    <SelectedCardsHeader
      selectedCount={selectedIds.size}
      isAllSelected={
        selectedIds.size >= (totals?.cardCount ?? 0) &&
        cards.every(card => selectedIds.has(card.id))
      }
      onSelectAll={() => selection.selectMatching(filter)}
      onSelectNone={selection.selectNone}
      onEnd={selection.endSelection}
    />
  ) : (
    <ScreenHeader
      title="Collection"
      actions={
        hasCards && (
          <>
            <AppIconButton
              icon="file-import-outline"
              label="Import cards"
              onPress={() => navigation.navigate('Import')}
            />
            <AppIconButton
              icon="checkbox-multiple-marked-outline"
              label="Select cards"
              onPress={selection.selectNone}
            />
            <AppIconButton
              isRepeatable
              icon={`view-${otherLayout}-outline`}
              label={`Show as a ${otherLayout}`}
              onPress={() => setLayout(otherLayout)}
            />
          </>
        )
      }
    />
  );

  return (
    <Screen
      isScrollable={!hasCards}
      header={
        <>
          {header}
          <OfflineBanner />
        </>
      }
      footer={
        selectedIds && (
          <SelectionActions
            selectedIds={selectedIds}
            onDone={selection.endSelection}
          />
        )
      }>
      {hasCards ? (
        <CardList
          cards={cards}
          layout={layout}
          selection={selection}
          onEndReached={loadNextPage}
          header={
            <>
              <FilterBar filter={filter} onChange={setFilter} />
              {totals && cards.length > 0 && (
                <>
                  <CollectionSummary
                    totals={totals}
                    title={isFiltered ? 'Matching value' : 'Total value'}>
                    {!isFiltered && <PortfolioSummary />}
                  </CollectionSummary>
                  <SortBar sort={sort} onChange={setSort} />
                </>
              )}
            </>
          }
          emptyState={<NoMatchState onClearFilters={() => setFilter({})} />}
        />
      ) : (
        <CollectionPlaceholder
          isLoading={isLoading || !unfilteredTotals}
          error={error}
        />
      )}
    </Screen>
  );
}
