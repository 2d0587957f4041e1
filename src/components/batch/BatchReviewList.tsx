import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Batch, Scan} from '../../services/jobs/groupScans';
import {
  groupForReview,
  type ReviewGroup,
} from '../../services/jobs/reviewGroups';
import {SPACING} from '../../theme';
import {CollectionSummary} from '../collection/CollectionSummary';
import {ScanRow} from '../scan/ScanRow';
import {SectionHeading, Tag} from '../shared';
import {BatchStatus} from './BatchStatus';

const GROUP_TITLES: Record<ReviewGroup, string> = {
  uncertain: 'Check these first',
  ready: 'Ready to save',
  waiting: 'Waiting',
};

type ReviewItem = Scan | {type: 'heading'; id: ReviewGroup; count: number};

export function BatchReviewList({batch}: {batch: Batch}): ReactElement {
  const {scans, cards, totalValue, mostValuableCardId} = batch;
  const items = useMemo(
    () =>
      groupForReview(scans).flatMap<ReviewItem>(section => [
        {type: 'heading', id: section.group, count: section.scans.length},
        ...section.scans,
      ]),
    [scans],
  );
  const unpricedCount = cards.filter(
    card => card.estimatedValue === null,
  ).length;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <CollectionSummary
          title="Batch value"
          totals={{cardCount: scans.length, unpricedCount, totalValue}}>
          <BatchStatus batch={batch} />
        </CollectionSummary>
      }
      renderItem={({item}) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading
              title={`${GROUP_TITLES[item.id]} (${item.count})`}
            />
          </View>
        ) : (
          <ScanRow
            scan={item}
            tags={
              item.type === 'card' &&
              item.card.id === mostValuableCardId && (
                <Tag tone="success" label="Most valuable" />
              )
            }
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: SPACING.sm},
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
