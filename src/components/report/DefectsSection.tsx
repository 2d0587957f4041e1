import type {GradeReport} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, SPACING} from '../../theme';
import {getSideImageId} from '../../utils/sides';
import {AppButton, AppIcon, AppText, Section, Touchable} from '../shared';
import {CloseUp} from './CloseUp';
import {getDefectRegion} from './closeUpRegions';
import {DefectNumber, DefectOverlay} from './DefectOverlay';
import {describeDefect} from './defectText';
import {ReportImagePair} from './ReportImagePair';
import {useOpenViewer} from './useOpenViewer';

const COLLAPSED_ROW_COUNT = 5;

interface DefectRowProps {
  report: GradeReport;
  defectIndex: number;
  onPress: () => void;
}

function DefectRow({
  report,
  defectIndex,
  onPress,
}: DefectRowProps): ReactElement {
  const styles = useStyles();
  const defect = report.defects[defectIndex];
  const geometry = report.geometry[defect.side];
  const {title, detail} = describeDefect(defect);
  return (
    <Touchable
      accessibilityHint="Zooms to this defect"
      onPress={onPress}
      style={styles.row}>
      <DefectNumber defectIndex={defectIndex} />
      <View style={styles.rowText}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      {geometry && (
        <CloseUp
          imageId={getSideImageId(report, defect.side)}
          region={getDefectRegion(geometry, defect.boundingBox)}
          style={styles.closeUp}
        />
      )}
      <AppIcon name="chevron-right" size={20} />
    </Touchable>
  );
}

export function DefectsSection({report}: {report: GradeReport}): ReactElement {
  const openViewer = useOpenViewer(report);
  const [isExpanded, setIsExpanded] = useState(false);
  const {defects} = report;
  if (defects.length === 0) {
    return (
      <Section title="Defects">
        <AppText variant="secondary" color="onSurfaceVariant">
          No single defect stands out in these photos.
        </AppText>
      </Section>
    );
  }
  const openDefect = (defectIndex: number): void =>
    openViewer({
      side: defects[defectIndex].side,
      overlay: 'defects',
      defectIndex,
    });
  const listedDefects = isExpanded
    ? defects
    : defects.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={`Defects (${defects.length})`}>
      <ReportImagePair
        report={report}
        overlayName="defects"
        renderOverlay={(side, geometry) => (
          <DefectOverlay
            defects={defects}
            side={side}
            geometry={geometry}
            onSelect={openDefect}
          />
        )}
        onPress={side => openViewer({side, overlay: 'defects'})}
      />
      <View>
        {listedDefects.map((_defect, defectIndex) => (
          <DefectRow
            key={defectIndex}
            report={report}
            defectIndex={defectIndex}
            onPress={() => openDefect(defectIndex)}
          />
        ))}
        {listedDefects.length < defects.length && (
          <AppButton
            variant="text"
            label={`Show all ${defects.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Section>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rowText: {flex: 1},
  closeUp: {width: 48, marginRight: -SPACING.sm},
}));
