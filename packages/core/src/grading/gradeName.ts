/** PSA's names for the whole grades, from 1 to 10. */
const WHOLE_GRADE_NAMES = [
  'Poor',
  'Good',
  'Very Good',
  'Very Good-Excellent',
  'Excellent',
  'Excellent-Mint',
  'Near Mint',
  'Near Mint-Mint',
  'Mint',
  'Gem Mint',
] as const;
const FAIR_GRADE = 1.5;

/** Returns the hobby's name for a grade. A half grade adds "+" to the name below it, except 1.5, which is Fair. */
export function getGradeName(grade: number): string {
  if (!(grade >= 1 && grade <= WHOLE_GRADE_NAMES.length)) {
    throw new RangeError(`grade must be from 1 to 10, received ${grade}`);
  }
  if (grade === FAIR_GRADE) {
    return 'Fair';
  }
  const name = WHOLE_GRADE_NAMES[Math.floor(grade) - 1];
  return Number.isInteger(grade) ? name : `${name}+`;
}
