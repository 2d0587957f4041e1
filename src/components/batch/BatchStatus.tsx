import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useJobActions} from '../../hooks/useJobs';
import type {Batch} from '../../services/jobs/groupScans';
import type {JobFailureKind} from '../../services/jobs/PendingJob';
import {SPACING} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {formatRetryTime} from '../analyzing/jobStatus';
import {AppButton, AppText, ButtonRow, Meter, Notice} from '../shared';

/** The progress of an unfinished batch, and what resolves each cause that holds its jobs. */
export function BatchStatus({
  batch: {jobs, scans},
}: {
  batch: Batch;
}): ReactElement | null {
  const navigation = useNavigation();
  const {retryJobs, convertToIdentify} = useJobActions();
  const analyzedCount =
    scans.length - jobs.filter(job => job.state !== 'done').length;
  if (analyzedCount === scans.length) {
    return null;
  }
  const listFailedIds = (failureKind: JobFailureKind): string[] =>
    jobs.filter(job => job.failureKind === failureKind).map(job => job.id);
  const limitedJob = jobs.find(job => job.failureKind === 'rate_limited');
  const unpaidIds = listFailedIds('no_credit');
  const retryableIds = listFailedIds('server_error');
  return (
    <View style={styles.status}>
      <Meter fraction={analyzedCount / scans.length} />
      <AppText variant="strong">
        {analyzedCount} of {scans.length} analyzed
      </AppText>
      {limitedJob && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={`${limitedJob.error} This batch continues by itself at ${formatRetryTime(limitedJob)}.`}
        />
      )}
      {unpaidIds.length > 0 && (
        <>
          <Notice
            tone="warning"
            icon="gauge-empty"
            message={`No grade credits left for ${formatCount(unpaidIds.length, 'card')}. The photos stay on this phone until you have more.`}
          />
          <ButtonRow
            secondary={
              <AppButton
                variant="text"
                label="Identify instead"
                onPress={() => convertToIdentify(unpaidIds)}
              />
            }
            primary={
              <AppButton
                variant="secondary"
                label="Upgrade"
                onPress={() => navigation.navigate('Paywall')}
              />
            }
          />
        </>
      )}
      {retryableIds.length > 0 && (
        <AppButton
          variant="secondary"
          icon="refresh"
          label={`Retry ${formatCount(retryableIds.length, 'failed scan')}`}
          onPress={() => retryJobs(retryableIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: SPACING.sm, paddingTop: SPACING.md},
});
