import {useNavigation} from '@react-navigation/native';
import {countBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useImageUri, useJobPhotoUri} from '../../hooks/useImageUri';
import type {Batch} from '../../services/jobs/groupScans';
import {getReviewGroup} from '../../services/jobs/reviewGroups';
import {formatCount, formatDate, formatTime} from '../../utils/formatters';
import {formatTotalValue} from '../collection/formatTotals';
import {AppText, ListRow, Tag} from '../shared';

/** A whole batch under Recent scans. */
export function BatchRow({batch}: {batch: Batch}): ReactElement {
  const navigation = useNavigation();
  const {cards, jobs, scans, createdAt} = batch;
  const coverCard =
    cards.find(card => card.id === batch.mostValuableCardId) ?? cards.at(0);
  const thumbnailUri = useImageUri(coverCard?.thumbnailImageId ?? null);
  const photoUri = useJobPhotoUri(coverCard ? null : jobs[0]);
  const {uncertain, ready, waiting} = countBy(scans, getReviewGroup);
  return (
    <ListRow
      thumbnailUri={thumbnailUri ?? photoUri}
      title={`Batch of ${formatCount(scans.length, 'card')}`}
      subtitle={`${formatDate(createdAt)} · ${formatTime(createdAt)}`}
      tone={uncertain ? 'warning' : 'primary'}
      tags={
        <>
          {uncertain > 0 && (
            <Tag tone="warning" label={`${uncertain} to check`} />
          )}
          {ready > 0 && <Tag tone="success" label={`${ready} ready`} />}
          {waiting > 0 && <Tag label={`${waiting} waiting`} />}
        </>
      }
      trailing={
        <AppText variant="price">{formatTotalValue(batch.totalValue)}</AppText>
      }
      onPress={() => navigation.navigate('BatchReview', {batchId: batch.id})}
    />
  );
}
