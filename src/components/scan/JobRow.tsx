import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useJobPhotoUri} from '../../hooks/useImageUri';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {PendingJob} from '../../services/jobs/PendingJob';
import {useAppTheme} from '../../theme';
import {formatDate, formatTime} from '../../utils/formatters';
import {
  ANALYSIS_KIND_LABELS,
  formatRetryTime,
  getJobInterruption,
} from '../analyzing/jobStatus';
import {AppIcon, ListRow, Tag} from '../shared';

const STATE_LABELS: Record<PendingJob['state'], string> = {
  queued: 'Queued',
  uploading: 'Uploading…',
  analyzing: 'Analyzing…',
  done: 'Done',
  failed: 'Failed',
};

interface JobRowProps {
  job: PendingJob;
  onPress: () => void;
}

export function JobRow({job, onPress}: JobRowProps): ReactElement {
  const {colors} = useAppTheme();
  const interruption = getJobInterruption(job, useIsOnline());
  return (
    <ListRow
      thumbnailUri={useJobPhotoUri(job)}
      title={
        job.failureKind === 'rate_limited'
          ? `Continues at ${formatRetryTime(job)}`
          : (interruption?.title ?? STATE_LABELS[job.state])
      }
      subtitle={`${formatDate(job.createdAt)} · ${formatTime(job.createdAt)}`}
      tone={interruption?.tone ?? 'primary'}
      tags={<Tag label={ANALYSIS_KIND_LABELS[job.kind]} />}
      trailing={
        interruption ? (
          <AppIcon name={interruption.icon} color={interruption.tone} />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden />
        )
      }
      onPress={onPress}
    />
  );
}
