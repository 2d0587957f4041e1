import type {AnalysisKind} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {createStyleHook, FIXED_COLORS, RADII, SPACING} from '../../theme';
import {ANALYSIS_KIND_LABELS} from '../analyzing/jobStatus';
import {BatchSetupDialog} from '../batch/BatchSetupDialog';
import {
  AppButton,
  AppIcon,
  AppText,
  ButtonRow,
  GradientFill,
  Touchable,
} from '../shared';
import {useStartCapture} from './useStartCapture';

function ScanButton({kind}: {kind: AnalysisKind}): ReactElement {
  const styles = useStyles();
  const startCapture = useStartCapture();
  const isGrade = kind === 'grade';
  const color = isGrade ? 'onDark' : 'onSurface';
  return (
    <Touchable
      aria-label={ANALYSIS_KIND_LABELS[kind]}
      accessibilityHint={isGrade ? 'Uses one credit' : 'Uses no credit'}
      onPress={() => startCapture({kind})}
      style={[styles.button, isGrade ? styles.filled : styles.outlined]}>
      {isGrade && <GradientFill colors={FIXED_COLORS.scanGradient} />}
      <AppIcon
        name={isGrade ? 'camera' : 'tag-search-outline'}
        size={20}
        color={color}
      />
      <AppText variant="strong" color={color}>
        {ANALYSIS_KIND_LABELS[kind]}
      </AppText>
    </Touchable>
  );
}

export function ScanActions(): ReactElement {
  const styles = useStyles();
  const [isChoosingBatch, setIsChoosingBatch] = useState(false);
  return (
    <>
      <ButtonRow
        secondary={<ScanButton kind="identify" />}
        primary={<ScanButton kind="grade" />}
      />
      <AppButton
        variant="text"
        icon="card-multiple-outline"
        label="Scan many cards"
        onPress={() => setIsChoosingBatch(true)}
        style={styles.batchButton}
      />
      {isChoosingBatch && (
        <BatchSetupDialog onClose={() => setIsChoosingBatch(false)} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.scanButton,
    overflow: 'hidden',
  },
  batchButton: {marginTop: -SPACING.xs, marginBottom: -SPACING.sm},
  filled: {backgroundColor: FIXED_COLORS.scanGradient[1]},
  outlined: {borderWidth: 1.5, borderColor: colors.muted},
}));
