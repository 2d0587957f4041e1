import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useCard} from '../../hooks/useCard';
import type {Scan} from '../../services/jobs/groupScans';
import {hasSucceeded} from '../../services/jobs/PendingJob';
import {findUncertainField} from '../../services/jobs/reviewGroups';
import {CardRow} from '../cards/CardRow';
import {Tag} from '../shared';
import {JobRow} from './JobRow';

const UNCERTAIN_FIELD_LABELS = {
  name: 'Check the name',
  printing: 'Check the version',
};

function RescanRow({
  cardId,
  onPress,
}: {
  cardId: string;
  onPress: () => void;
}): ReactNode {
  const {data: card} = useCard(cardId);
  return (
    card && (
      <CardRow
        card={card}
        tags={<Tag tone="primary" label="New result" />}
        onPress={onPress}
      />
    )
  );
}

interface ScanRowProps {
  scan: Scan;
  /** Further tags for a card. */
  tags?: ReactNode;
}

/** Opens a job's Analyzing screen or a card's Result. */
export function ScanRow({scan, tags}: ScanRowProps): ReactElement {
  const navigation = useNavigation();
  if (scan.type === 'job') {
    const {job} = scan;
    const openJob = (): void =>
      navigation.navigate('Analyzing', {jobId: job.id});
    return job.cardId !== null && hasSucceeded(job) ? (
      <RescanRow cardId={job.cardId} onPress={openJob} />
    ) : (
      <JobRow job={job} onPress={openJob} />
    );
  }
  const uncertainField = findUncertainField(scan.card);
  return (
    <CardRow
      card={scan.card}
      isPricePending={scan.isPricePending}
      tags={
        <>
          {uncertainField && (
            <Tag
              tone="warning"
              label={UNCERTAIN_FIELD_LABELS[uncertainField]}
            />
          )}
          {tags}
        </>
      }
      onPress={cardId => navigation.navigate('Result', {cardId})}
    />
  );
}
