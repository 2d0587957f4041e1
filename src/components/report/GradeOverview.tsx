import {
  getGradeName,
  getLowestCornerScore,
  MESSAGES,
  type GradeReport,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS, getGradeTone, SPACING} from '../../theme';
import {formatDate, formatGradeRange} from '../../utils/formatters';
import {AppText, GradientFill, Meter, Notice, Panel} from '../shared';
import {GradeGauge} from './GradeGauge';
import {MAX_GRADE, OWNER_ADJUSTED_LABEL} from './reportConstants';

function SubScore({
  label,
  score,
}: {
  label: string;
  score: number | null;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${score ?? MESSAGES.notMeasurable}`}
      style={styles.subScore}>
      <View style={styles.subScoreText}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant={score === null ? 'label' : 'price'}>
          {score ?? MESSAGES.notMeasurable}
        </AppText>
      </View>
      {score !== null && (
        <Meter fraction={score / MAX_GRADE} tone={getGradeTone(score)} />
      )}
    </View>
  );
}

/** The overall grade with its name, the likely PSA range, the sub-scores and the explanation. */
export function GradeOverview({report}: {report: GradeReport}): ReactElement {
  return (
    <Panel isPadded={false}>
      <View style={styles.hero}>
        <GradientFill colors={FIXED_COLORS.headerGradient} />
        <GradeGauge grade={report.overall} />
        <View style={styles.heroText}>
          <AppText role="heading" variant="overline" color="onDarkSecondary">
            Overall grade
          </AppText>
          <AppText variant="title" color="onDark">
            {getGradeName(report.overall)}
          </AppText>
          <AppText variant="strong" color="mint">
            Likely PSA {formatGradeRange(report.psaGradeRange)}
          </AppText>
        </View>
      </View>
      <View style={styles.details}>
        {report.isOwnerAdjusted && (
          <Notice
            tone="warning"
            icon="account-edit-outline"
            message={OWNER_ADJUSTED_LABEL}
          />
        )}
        <View style={styles.subScores}>
          <SubScore label="Centering" score={report.centeringScore} />
          <SubScore label="Corners" score={getLowestCornerScore(report)} />
          <SubScore label="Edges" score={report.edges} />
          <SubScore label="Surface" score={report.surface} />
        </View>
        <AppText variant="secondary">{report.explanation}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Graded {formatDate(report.createdAt)}. An estimate from your photos,
          not a professional grade.
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  heroText: {flex: 1, gap: SPACING.xs, paddingBottom: SPACING.sm},
  details: {gap: SPACING.md, padding: SPACING.lg},
  subScores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  subScore: {flexGrow: 1, flexBasis: '40%', gap: SPACING.xs},
  subScoreText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
