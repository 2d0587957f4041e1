import type {Defect, GradeReport} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, SPACING} from '../../theme';
import {
  AppButton,
  AppIcon,
  AppText,
  Notice,
  Section,
  Touchable,
} from '../shared';
import {DefectNumber, DefectOverlay} from './DefectOverlay';
import {describeDefect} from './defectText';
import {ReportImagePair} from './ReportImagePair';
import {useOpenViewer} from './useOpenViewer';

const COLLAPSED_ROW_COUNT = 5;

interface DefectRowProps {
  defect: Defect;
  defectIndex: number;
  onPress: () => void;
}

function DefectRow({
  defect,
  defectIndex,
  onPress,
}: DefectRowProps): ReactElement {
  const styles = useStyles();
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
      <AppIcon name="magnify-plus-outline" size={20} color="primary" />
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
        <Notice
          icon="magnify"
          message="No single defect stands out in these photos."
        />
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
        renderOverlay={side => (
          <DefectOverlay defects={defects} side={side} onSelect={openDefect} />
        )}
        onPress={side => openViewer({side, overlay: 'defects'})}
      />
      <View>
        {listedDefects.map((defect, defectIndex) => (
          <DefectRow
            key={defectIndex}
            defect={defect}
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
}));
