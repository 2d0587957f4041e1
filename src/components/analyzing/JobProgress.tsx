import type {AnalysisKind} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useJobPhotoUri} from '../../hooks/useImageUri';
import type {PendingJob} from '../../services/jobs/PendingJob';
import {MAX_DIALOG_WIDTH, RADII, SPACING, useAppTheme} from '../../theme';
import {AppIcon, AppText, CardThumbnail, Panel} from '../shared';

const PHOTO_WIDTH = 148;
const UPLOAD_STEP_INDEX = 1;
const ANALYSIS_STEP_INDEX = 2;

const ANALYSIS_STEP_LABELS: Record<AnalysisKind, string> = {
  identify: 'Reading the name, set and year',
  grade: 'Measuring centering, corners, edges and surface',
};

interface StepProps {
  label: string;
  isDone: boolean;
  isActive: boolean;
}

function Step({label, isDone, isActive}: StepProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={styles.step}>
      <View style={styles.indicator}>
        {isActive ? (
          <ActivityIndicator color={colors.primary} aria-label="In progress" />
        ) : (
          <AppIcon
            name={isDone ? 'check-circle' : 'circle-outline'}
            color={isDone ? 'success' : 'muted'}
          />
        )}
      </View>
      <AppText
        variant={isActive ? 'strong' : 'secondary'}
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.stepLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** The front photo above the job's steps. Each step is a state that the queue reports. */
export function JobProgress({job}: {job: PendingJob}): ReactElement {
  const stepLabels = [
    'Saving to this phone',
    'Uploading',
    ANALYSIS_STEP_LABELS[job.kind],
  ];
  const activeIndex =
    job.state === 'queued' || job.state === 'uploading'
      ? UPLOAD_STEP_INDEX
      : ANALYSIS_STEP_INDEX;
  return (
    <Panel style={styles.panel}>
      <CardThumbnail uri={useJobPhotoUri(job)} width={PHOTO_WIDTH} isCropped />
      <AppText role="heading" variant="title" align="center">
        {job.kind === 'grade' ? 'Grading your card' : 'Identifying your card'}
      </AppText>
      <View aria-live="polite" style={styles.steps}>
        {stepLabels.map((label, index) => (
          <Step
            key={label}
            label={label}
            isDone={index < activeIndex}
            isActive={index === activeIndex}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    margin: 'auto',
    alignItems: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderRadius: RADII.pill,
  },
  steps: {alignSelf: 'stretch', gap: SPACING.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepLabel: {flex: 1},
});
