import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {getCenteringGradeLimits, limitGradeRange} from './centeringGradeLimits';
import {gradeRangeSchema} from './report.schema';

function createPercentages(frontLeft, backTop) {
  return {frontLeft, frontTop: null, backLeft: null, backTop};
}

describe('getCenteringGradeLimits', () => {
  test.each([
    [50, 50, ['10', 'Pristine 10', 'Pristine 10', 'Pristine 10']],
    [55.4, 60, ['10', '9.5', '10', '10']],
    [44.4, 50, ['9', '8', '9', '9']],
    [50, 76, ['9', '8', '9', 'Pristine 10']],
    [80, null, ['6', '4', '4', '5']],
    [91, 50, ['2', '2', '2', '2']],
  ])('limits front %s and back %s to %j', (front, back, expected) => {
    const limits = getCenteringGradeLimits(createPercentages(front, back));
    expect(limits.map(limit => limit.grader)).toEqual([
      'PSA',
      'BGS',
      'CGC',
      'SGC',
    ]);
    expect(limits.map(limit => limit.label)).toEqual(expected);
  });

  test('returns no limit when no axis is measurable', () => {
    expect(getCenteringGradeLimits(createPercentages(null, null))).toEqual([]);
  });

  test('never allows a higher grade for worse centering', () => {
    const share = fc.integer({min: 50, max: 99});
    fc.assert(
      fc.property(share, share, (front, back) => {
        const better = getCenteringGradeLimits(createPercentages(front, back));
        const worse = getCenteringGradeLimits(
          createPercentages(front + 1, back + 1),
        );
        return worse.every(
          (limit, index) => limit.maxGrade <= better[index].maxGrade,
        );
      }),
      {seed: 1},
    );
  });
});

describe('limitGradeRange', () => {
  test.each([
    [55, 75, {minGrade: 8, maxGrade: 10}],
    [60, 50, {minGrade: 8, maxGrade: 9}],
    [30, 50, {minGrade: 7, maxGrade: 7}],
    [null, null, {minGrade: 8, maxGrade: 10}],
  ])(
    'limits 8 to 10 with front %s and back %s to %j',
    (front, back, expected) => {
      const range = limitGradeRange(
        {minGrade: 8, maxGrade: 10},
        createPercentages(front, back),
      );
      expect(gradeRangeSchema.parse(range)).toEqual(expected);
    },
  );
});
