import {
  type CardSide,
  type CenteringAdjustment,
  computeCenteringPercentages,
  type GradeReport,
  type SideGeometry,
  summarizeGrade,
} from '@mintgauge/core';
import {isEqual, mapValues} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useAdjustCentering} from '../../hooks/useAdjustCentering';
import {useImageUri} from '../../hooks/useImageUri';
import {getErrorMessage} from '../../services/api/errors';
import {createStyleHook, SPACING} from '../../theme';
import {getSideImageId} from '../../utils/sides';
import {
  AppButton,
  AppText,
  Notice,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
} from '../shared';
import {MissingImage} from '../viewer/MissingImage';
import {SideSwitchButton} from '../viewer/SideSwitchButton';
import {LineCanvas} from './LineCanvas';
import {LineControls} from './LineControls';
import {EDITABLE_LINES, type EditableLine, moveLine} from './lineEditing';
import {LineMagnifier} from './LineMagnifier';

export const CENTERING_EDITOR_TITLE = 'Centering';

interface CenteringEditorProps {
  report: GradeReport;
  geometryBySide: Record<CardSide, SideGeometry>;
  onClose: () => void;
}

export function CenteringEditor({
  report,
  geometryBySide,
  onClose,
}: CenteringEditorProps): ReactElement {
  const styles = useStyles();
  const reportLines = mapValues(
    geometryBySide,
    ({centeringLines}) => centeringLines,
  );
  const [adjustment, setAdjustment] =
    useState<CenteringAdjustment>(reportLines);
  const [side, setSide] = useState<CardSide>('front');
  const [selectedLine, setSelectedLine] = useState(EDITABLE_LINES[0]);
  const adjustCentering = useAdjustCentering(report.id);
  const imageId = getSideImageId(report, side);
  const uri = useImageUri(imageId);

  const getGeometry = (lines: CenteringAdjustment): SideGeometry => ({
    ...geometryBySide[side],
    centeringLines: lines[side],
  });
  const handleMove = (line: EditableLine, offsetPixels: number): void =>
    setAdjustment(lines => ({
      ...lines,
      [side]: moveLine(getGeometry(lines), line, offsetPixels),
    }));
  const moveSelectedLine = (offsetPixels: number): void =>
    handleMove(selectedLine, offsetPixels);
  const clearSelectedAxis = (): void =>
    setAdjustment(lines => ({
      ...lines,
      [side]: {...lines[side], [selectedLine.axis]: null},
    }));

  const geometry = getGeometry(adjustment);
  const hasChanges = !isEqual(adjustment, reportLines);
  const {overall} = summarizeGrade({
    ...report,
    centeringPercentages: computeCenteringPercentages(
      adjustment.front,
      adjustment.back,
    ),
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={CENTERING_EDITOR_TITLE}
          onBack={onClose}
          actions={<SideSwitchButton side={side} onChange={setSide} />}
        />
      }
      footer={
        <>
          {adjustCentering.error ? (
            <Notice
              tone="error"
              message={getErrorMessage(adjustCentering.error)}
            />
          ) : (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {hasChanges
                ? 'Free, and marked as adjusted by you.'
                : 'Drag a line, then fine-tune in the magnifier.'}
            </AppText>
          )}
          <AppButton
            label={`Save new report (grade ${overall})`}
            isDisabled={!hasChanges}
            isLoading={adjustCentering.isPending}
            onPress={() => adjustCentering.mutate(adjustment)}
          />
        </>
      }>
      {uri ? (
        <>
          <View style={styles.toolbar}>
            <LineMagnifier
              imageId={imageId}
              geometry={geometry}
              line={selectedLine}
              onMove={moveSelectedLine}
            />
            <LineControls
              lines={adjustment[side]}
              line={selectedLine}
              onMove={moveSelectedLine}
              onClearAxis={clearSelectedAxis}
            />
          </View>
          <LineCanvas
            uri={uri}
            geometry={geometry}
            selectedLine={selectedLine}
            onSelect={setSelectedLine}
            onMove={handleMove}
          />
        </>
      ) : (
        <MissingImage />
      )}
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={adjustCentering.isSuccess}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
