import {
  CENTERING_STANDARDS_DATE,
  getCenteringGradeLimits,
  MESSAGES,
  type CardSide,
  type CenteringPercentages,
  type GradeReport,
} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {formatMonth} from '../../utils/formatters';
import {SIDE_LABELS} from '../../utils/sides';
import {AppButton, AppText, Notice, Section, Tag} from '../shared';
import {CenteringLegend, CenteringOverlay} from './CenteringOverlay';
import {OWNER_ADJUSTED_LABEL} from './reportConstants';
import {ReportImagePair} from './ReportImagePair';
import {useOpenViewer} from './useOpenViewer';

interface SideRatiosProps {
  side: CardSide;
  leftRight: string | null;
  topBottom: string | null;
}

function SideRatios({
  side,
  leftRight,
  topBottom,
}: SideRatiosProps): ReactElement {
  const styles = useStyles();
  const axes = [
    {label: 'left-right', ratio: leftRight},
    {label: 'top-bottom', ratio: topBottom},
  ];
  return (
    <View style={styles.sideRatios}>
      <AppText variant="strong">{SIDE_LABELS[side]}</AppText>
      {axes.map(({label, ratio}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${SIDE_LABELS[side]} ${label}: ${ratio ?? MESSAGES.notMeasurable}`}
          style={styles.ratio}>
          <AppText variant="strong" style={styles.ratioValue}>
            {ratio ?? MESSAGES.notMeasurable}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function GraderLimits({
  percentages,
}: {
  percentages: CenteringPercentages;
}): ReactElement {
  const styles = useStyles();
  const limits = getCenteringGradeLimits(percentages);
  if (limits.length === 0) {
    return (
      <Notice message="We found no border or frame to measure, so the grade comes from corners, edges and surface. If you can see one, place the lines yourself." />
    );
  }
  return (
    <>
      <Divider />
      <AppText variant="strong">Best grade this centering allows</AppText>
      <View style={styles.limits}>
        {limits.map(({grader, maxGrade, label}) => (
          <View
            key={grader}
            accessible
            role="group"
            aria-label={`${grader}: ${label}`}
            style={styles.limit}>
            <AppText variant="label" color="onSurfaceVariant">
              {grader}
            </AppText>
            <AppText variant="title">{maxGrade}</AppText>
            {label !== String(maxGrade) && (
              <AppText variant="caption">
                {label.replace(` ${maxGrade}`, '')}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        Graders' standards as of {formatMonth(CENTERING_STANDARDS_DATE)}
      </AppText>
    </>
  );
}

export function CenteringSection({
  report,
}: {
  report: GradeReport;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openViewer = useOpenViewer(report);
  return (
    <Section
      title="Centering"
      accessory={
        report.isOwnerAdjusted && (
          <Tag tone="warning" label={OWNER_ADJUSTED_LABEL} />
        )
      }>
      {report.centeringScore !== null && <CenteringLegend />}
      <ReportImagePair
        report={report}
        overlayName="centering lines"
        renderOverlay={(_side, geometry) => (
          <CenteringOverlay lines={geometry.centeringLines} />
        )}
        onPress={side => openViewer({side, overlay: 'centering'})}
      />
      <View style={styles.ratios}>
        <SideRatios
          side="front"
          leftRight={report.centeringFrontLR}
          topBottom={report.centeringFrontTB}
        />
        <SideRatios
          side="back"
          leftRight={report.centeringBackLR}
          topBottom={report.centeringBackTB}
        />
      </View>
      <GraderLimits percentages={report.centeringPercentages} />
      <AppButton
        variant="secondary"
        icon="vector-square-edit"
        label={
          report.centeringScore === null
            ? 'Place the lines'
            : 'Adjust the lines'
        }
        onPress={() =>
          navigation.navigate('AdjustCentering', {
            cardId: report.cardId,
            reportId: report.id,
          })
        }
      />
    </Section>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  ratios: {flexDirection: 'row', gap: SPACING.md},
  sideRatios: {flex: 1, gap: 2},
  ratio: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  ratioValue: {fontVariant: ['tabular-nums']},
  limits: {flexDirection: 'row', gap: SPACING.sm},
  limit: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
