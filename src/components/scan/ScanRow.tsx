import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {findIdentityDoubt, type Scan} from '../../services/jobs/groupScans';
import {CardRow} from '../cards/CardRow';
import {Tag} from '../shared';
import {JobRow} from './JobRow';

const DOUBT_LABELS = {name: 'Check the name', printing: 'Check the version'};

interface ScanRowProps {
  scan: Scan;
  /** Further tags for a card. */
  tags?: ReactNode;
}

/** Opens a job's Analyzing screen or a card's Result. */
export function ScanRow({scan, tags}: ScanRowProps): ReactElement {
  const navigation = useNavigation();
  if (scan.type === 'job') {
    return (
      <JobRow
        job={scan.job}
        onPress={() => navigation.navigate('Analyzing', {jobId: scan.id})}
      />
    );
  }
  const doubt = findIdentityDoubt(scan.card);
  return (
    <CardRow
      card={scan.card}
      isPricePending={scan.isPricePending}
      tags={
        <>
          {doubt && <Tag tone="warning" label={DOUBT_LABELS[doubt]} />}
          {tags}
        </>
      }
      onPress={cardId => navigation.navigate('Result', {cardId})}
    />
  );
}
