import {
  findWorstShare,
  formatCenteringRatio,
  getLargerShare,
} from './centering';
import {
  CORNER_LABELS,
  DEFECT_KIND_ASPECTS,
  DEFECT_SEVERITY_LABELS,
  type WearAspect,
} from './defectLabels';
import {getGradeName} from './gradeName';
import {getLowestCornerScore, summarizeGrade} from './overallGrade';
import {
  CORNER_NAMES,
  defectSchema,
  type CenteringPercentages,
  type Defect,
  type GradeMeasurements,
  type WearScores,
} from './report.schema';

/** The measurements that an explanation is written from. */
export type GradeEvidence = WearScores &
  Pick<
    GradeMeasurements,
    'centeringPercentages' | 'defects' | 'wearGradeRange' | 'psaGradeRange'
  > & {
    geometry: {back: object | null};
  };

type Aspect = WearAspect | 'centering';

/** A sub-score from this value up is reported as a strength, unless it is the lowest. */
const MIN_STRENGTH_SCORE = 9;
const MAX_DESCRIBED_KIND_COUNT = 2;

/** A kind with no plural is a mass noun. */
const DEFECT_NOUNS: Record<
  Defect['kind'],
  {singular: string; plural?: string}
> = {
  corner_rounding: {singular: 'rounding'},
  corner_whitening: {singular: 'whitening'},
  edge_whitening: {singular: 'whitening'},
  edge_chipping: {singular: 'chipping'},
  dent: {singular: 'dent', plural: 'dents'},
  crease: {singular: 'crease', plural: 'creases'},
  scratch: {singular: 'scratch', plural: 'scratches'},
  stain: {singular: 'stain', plural: 'stains'},
};

const LIMIT_PHRASES: Record<Aspect, string> = {
  corners: 'The corners limit the grade',
  edges: 'The edges limit the grade',
  surface: 'The surface limits the grade',
  centering: 'Centering limits the grade',
};

const STRENGTH_PHRASES: Record<Aspect, string> = {
  corners: 'crisp corners',
  edges: 'clean edges',
  surface: 'a clean surface',
  centering: 'good centering',
};

const AXES: readonly {key: keyof CenteringPercentages; phrase: string}[] = [
  {key: 'frontLeft', phrase: 'left to right on the front'},
  {key: 'frontTop', phrase: 'top to bottom on the front'},
  {key: 'backLeft', phrase: 'left to right on the back'},
  {key: 'backTop', phrase: 'top to bottom on the back'},
];

function joinPhrases(phrases: readonly string[]): string {
  return phrases.length <= 1
    ? phrases.join('')
    : `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`;
}

/** Describes defects of one kind, sorted worst first, such as "a heavy crease on both sides". */
function describeKind(defects: readonly Defect[]): string {
  const [{kind, severity, side}] = defects;
  const sideCount = new Set(defects.map(defect => defect.side)).size;
  const location = sideCount > 1 ? 'on both sides' : `on the ${side}`;
  const adjective = DEFECT_SEVERITY_LABELS[severity].toLowerCase();
  const {singular, plural} = DEFECT_NOUNS[kind];
  if (plural === undefined) {
    return `${adjective} ${singular} ${location}`;
  }
  return defects.length > sideCount
    ? `${adjective} ${plural} ${location}`
    : `a ${adjective} ${singular} ${location}`;
}

function getSeverityRank(defect: Defect): number {
  return defectSchema.shape.severity.options.indexOf(defect.severity);
}

function describeDefects(
  aspect: WearAspect,
  allDefects: readonly Defect[],
): string {
  const defects = allDefects
    .filter(defect => DEFECT_KIND_ASPECTS[defect.kind] === aspect)
    .sort((first, second) => getSeverityRank(second) - getSeverityRank(first));
  if (defects.length === 0) {
    return 'faint wear with no single mark standing out';
  }
  return joinPhrases(
    [...new Set(defects.map(defect => defect.kind))]
      .slice(0, MAX_DESCRIBED_KIND_COUNT)
      .map(kind =>
        describeKind(defects.filter(defect => defect.kind === kind)),
      ),
  );
}

function describeLowestCorners(scores: WearScores): string {
  const lowestScore = getLowestCornerScore(scores);
  const labels = CORNER_NAMES.filter(name => scores[name] === lowestScore).map(
    name => CORNER_LABELS[name].toLowerCase(),
  );
  return labels.length === CORNER_NAMES.length
    ? 'about the same at all four'
    : `most of all at the ${joinPhrases(labels)}`;
}

function describeWorstAxis(percentages: CenteringPercentages): string {
  const worstShare = findWorstShare(Object.values(percentages));
  const [{key, phrase}] = AXES.filter(axis => {
    const percentage = percentages[axis.key];
    return percentage !== null && getLargerShare(percentage) === worstShare;
  });
  return `${formatCenteringRatio(percentages[key])} ${phrase}`;
}

function describeFinding(aspect: Aspect, evidence: GradeEvidence): string {
  if (aspect === 'centering') {
    return describeWorstAxis(evidence.centeringPercentages);
  }
  const finding = describeDefects(aspect, evidence.defects);
  return aspect === 'corners'
    ? `${finding}, ${describeLowestCorners(evidence)}`
    : finding;
}

const FINDING_PHRASES: Record<Aspect, string> = {
  corners: 'The corners show',
  edges: 'The edges show',
  surface: 'The surface shows',
  centering: 'Centering is',
};

function listCaveats(
  evidence: GradeEvidence,
  centeringScore: number | null,
): string[] {
  const caveats: string[] = [];
  const {maxGrade} = evidence.psaGradeRange;
  if (maxGrade < evidence.wearGradeRange.maxGrade) {
    caveats.push(`At PSA, this centering allows no higher than ${maxGrade}.`);
  }
  if (centeringScore === null) {
    caveats.push(
      'No border could be measured, so the grade leaves centering out. Place the centering lines yourself to include it.',
    );
  }
  if (evidence.geometry.back === null) {
    caveats.push(
      'Only the front was checked; wear on the back would lower the grade.',
    );
  }
  return caveats;
}

/** Explains a grade in a collector's words: what limits it, the other findings, the strengths and any caveat. */
export function describeGrade(evidence: GradeEvidence): string {
  const {overall, centeringScore} = summarizeGrade(evidence);
  // In order of weight in the overall grade, which the stable sort keeps for equal scores.
  const candidates: {aspect: Aspect; score: number | null}[] = [
    {aspect: 'corners', score: getLowestCornerScore(evidence)},
    {aspect: 'surface', score: evidence.surface},
    {aspect: 'centering', score: centeringScore},
    {aspect: 'edges', score: evidence.edges},
  ];
  const subScores = candidates
    .flatMap(({aspect, score}) => (score === null ? [] : [{aspect, score}]))
    .sort((first, second) => first.score - second.score);

  const sentences = [`${getGradeName(overall)} ${overall}.`];
  const strengths: string[] = [];
  subScores.forEach(({aspect, score}, index) => {
    if (index === 0 && overall < 10) {
      sentences.push(
        `${LIMIT_PHRASES[aspect]}: ${describeFinding(aspect, evidence)}.`,
      );
    } else if (score < MIN_STRENGTH_SCORE) {
      sentences.push(
        `${FINDING_PHRASES[aspect]} ${describeFinding(aspect, evidence)}.`,
      );
    } else {
      strengths.push(STRENGTH_PHRASES[aspect]);
    }
  });
  if (strengths.length > 0) {
    sentences.push(`The photos show ${joinPhrases(strengths)}.`);
  }
  return [...sentences, ...listCaveats(evidence, centeringScore)].join(' ');
}
