import type {GradingOutlook} from '@mintgauge/core';
import type {Tone} from '../../theme';

const VERDICTS: Record<
  GradingOutlook['verdict'],
  {tone: Tone; message: string}
> = {
  gain: {
    tone: 'success',
    message:
      'Likely worth grading: it pays at every grade in the estimated range.',
  },
  mixed: {tone: 'warning', message: 'Grading could go either way.'},
  loss: {
    tone: 'warning',
    message:
      'Likely not worth grading: it loses money at every grade in the estimated range.',
  },
  unknown: {
    tone: 'primary',
    message: "Some prices are missing, so we can't say whether grading pays.",
  },
};

export function describeOutlook({verdict, breakEvenGrade}: GradingOutlook): {
  tone: Tone;
  message: string;
} {
  const {tone, message} = VERDICTS[verdict];
  if (verdict === 'unknown' || breakEvenGrade === 'unknown') {
    return {tone, message};
  }
  if (breakEvenGrade === 'none') {
    return {tone, message: `${message} Even a PSA 10 doesn't break even.`};
  }
  const breakEvenText =
    verdict === 'gain'
      ? `PSA ${breakEvenGrade} already breaks even.`
      : `It needs PSA ${breakEvenGrade} to break even.`;
  return {tone, message: `${message} ${breakEvenText}`};
}
