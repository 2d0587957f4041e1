import {computeCenteringPercentages} from './centering';
import {limitGradeRange} from './centeringGradeLimits';
import {describeGrade} from './describeGrade';
import type {GradeMeasurements} from './report.schema';

/** Completes measurements with the fields that follow from the centering lines, whether measured or placed by the owner. */
export function deriveMeasurements(
  observations: Omit<
    GradeMeasurements,
    'centeringPercentages' | 'psaGradeRange' | 'explanation'
  >,
): GradeMeasurements {
  const {front, back} = observations.geometry;
  const centeringPercentages = computeCenteringPercentages(
    front.centeringLines,
    back?.centeringLines ?? null,
  );
  const measurements = {
    ...observations,
    centeringPercentages,
    psaGradeRange: limitGradeRange(
      observations.wearGradeRange,
      centeringPercentages,
    ),
  };
  return {...measurements, explanation: describeGrade(measurements)};
}
