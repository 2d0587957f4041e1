import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useJobActions} from '../../hooks/useJobs';
import type {PendingJob} from '../../services/jobs/PendingJob';
import {AppButton, ConfirmDialog, EmptyState} from '../shared';
import type {JobInterruption} from './jobStatus';

interface JobInterruptionViewProps {
  job: PendingJob;
  interruption: JobInterruption;
  /** Both callbacks only navigate; this component discards the job. */
  onRetake: () => void;
  onDiscard: () => void;
}

/** Explains why a job is not running, and offers its remedy. */
export function JobInterruptionView({
  job,
  interruption: {remedy, ...description},
  onRetake,
  onDiscard,
}: JobInterruptionViewProps): ReactElement {
  const navigation = useNavigation();
  const {retryJobs, discardJobs, convertToIdentify} = useJobActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const retakePhotos = (): void => {
    onRetake();
    void discardJobs([job.id]);
  };
  const discardScan = (): void => {
    onDiscard();
    void discardJobs([job.id]);
  };
  return (
    <EmptyState {...description}>
      {remedy === 'retry' && (
        <AppButton
          icon="refresh"
          label="Try again"
          onPress={() => retryJobs([job.id])}
        />
      )}
      {remedy === 'retake' && (
        <AppButton
          icon="camera"
          label={
            job.localImagePaths.length > 1 ? 'Retake photos' : 'Retake photo'
          }
          onPress={retakePhotos}
        />
      )}
      {remedy === 'identify' && (
        <>
          <AppButton
            label="Upgrade"
            onPress={() => navigation.navigate('Paywall')}
          />
          <AppButton
            variant="secondary"
            label="Identify & price instead"
            onPress={() => convertToIdentify([job.id])}
          />
        </>
      )}
      {/* Photos that must be retaken have no value, so discarding them needs no confirmation. */}
      <AppButton
        variant="dangerText"
        label="Discard"
        onPress={
          remedy === 'retake' ? discardScan : () => setIsConfirmingDiscard(true)
        }
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this scan?"
          message="Its photos will be deleted without being analyzed."
          confirmLabel="Discard"
          isDestructive
          onConfirm={discardScan}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </EmptyState>
  );
}
