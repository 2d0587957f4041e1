import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {JobProgress} from '../../components/analyzing/JobProgress';
import {getJobInterruption} from '../../components/analyzing/jobStatus';
import {JobInterruptionView} from '../../components/analyzing/JobInterruptionView';
import {
  AppButton,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAwaitJob, useJob, useJobActions} from '../../hooks/useJobs';
import type {StackScreenProps} from '../../navigation/routes';
import {getBatchSettings} from '../../services/jobs/groupScans';

export function AnalyzingScreen({
  navigation,
  route,
}: StackScreenProps<'Analyzing'>): ReactElement {
  const {jobId} = route.params;
  const {discardJobs} = useJobActions();
  const job = useJob(jobId);
  useAwaitJob(jobId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const interruption = job && getJobInterruption(job, isOnline);
  const outcome = job?.outcome;
  const isRegrade = Boolean(job?.cardId);

  useEffect(() => {
    // After an upgrade, the job can finish while the Paywall is still on top.
    if (isFocused && outcome?.status === 'ok') {
      navigation.replace('Result', {
        cardId: outcome.cardId,
        reportId: outcome.reportId ?? undefined,
        isRegrade,
        mismatchedSubjectName: outcome.mismatchedSubjectName ?? undefined,
      });
      if (isRegrade) {
        void discardJobs([jobId]);
      }
    }
  }, [isFocused, outcome, isRegrade, navigation, discardJobs, jobId]);

  const canRunInBackground =
    job !== null && (interruption === null || interruption.remedy === 'wait');
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Analyzing" onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        canRunInBackground && (
          <AppButton
            variant="secondary"
            label="Continue in the background"
            onPress={navigation.goBack}
          />
        )
      }>
      {job && !interruption && <JobProgress job={job} />}
      {job && interruption && (
        <JobInterruptionView
          job={job}
          interruption={interruption}
          onRetake={() =>
            job.batchId
              ? navigation.replace(
                  'BatchCapture',
                  getBatchSettings(job.batchId, job),
                )
              : navigation.replace('Capture', {
                  kind: job.kind,
                  cardId: job.cardId ?? undefined,
                })
          }
          onDiscard={navigation.goBack}
        />
      )}
    </Screen>
  );
}
