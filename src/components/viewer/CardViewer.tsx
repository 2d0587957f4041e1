import type {BoundingBox, Card, CardSide, GradeReport} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {useImageUri} from '../../hooks/useImageUri';
import type {ViewerOverlay, ViewerTarget} from '../../navigation/routes';
import {CARD_ASPECT_RATIO} from '../../theme';
import {getAspectRatio, getSideImageId, SIDE_LABELS} from '../../utils/sides';
import {CenteringOverlay} from '../report/CenteringOverlay';
import {DefectOverlay} from '../report/DefectOverlay';
import {Screen, ScreenHeader, SegmentedControl} from '../shared';
import {DefectStepper} from './DefectStepper';
import {MissingImage} from './MissingImage';
import {SideSwitchButton} from './SideSwitchButton';
import {ZoomableImage} from './ZoomableImage';

const OVERLAY_OPTIONS: readonly {value: ViewerOverlay; label: string}[] = [
  {value: 'none', label: 'Photo'},
  {value: 'centering', label: 'Centering'},
  {value: 'defects', label: 'Defects'},
];

interface ViewerFocus {
  side: CardSide;
  region?: BoundingBox;
  defectIndex?: number;
}

interface CardViewerProps {
  card: Card;
  /** Supplies the images and their overlays. Without it, the card's own images are shown. */
  report?: GradeReport;
  initialTarget: ViewerTarget;
  onClose: () => void;
}

export function CardViewer({
  card,
  report,
  initialTarget,
  onClose,
}: CardViewerProps): ReactElement {
  const defects = report?.defects ?? [];
  // The region is a copy, so that selecting the same defect after a pan zooms to it again.
  const getDefectFocus = (defectIndex: number): ViewerFocus => ({
    side: defects[defectIndex].side,
    region: {...defects[defectIndex].boundingBox},
    defectIndex,
  });
  const [overlay, setOverlay] = useState(initialTarget.overlay ?? 'none');
  const [focus, setFocus] = useState<ViewerFocus>(() =>
    report && initialTarget.defectIndex !== undefined
      ? getDefectFocus(initialTarget.defectIndex)
      : initialTarget,
  );
  const selectDefect = (defectIndex: number): void => {
    setOverlay('defects');
    setFocus(getDefectFocus(defectIndex));
  };

  const {side} = focus;
  const images = report ?? card;
  const uri = useImageUri(getSideImageId(images, side));
  const geometry = report?.geometry[side];

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={
        <ScreenHeader
          title={`${SIDE_LABELS[side]} of card`}
          onBack={onClose}
          actions={
            images.backImageId !== null && (
              <SideSwitchButton
                side={side}
                onChange={nextSide => setFocus({side: nextSide})}
              />
            )
          }
        />
      }
      footer={
        report && (
          <>
            {defects.length > 0 && (
              <DefectStepper
                defects={defects}
                selectedIndex={focus.defectIndex ?? null}
                onSelect={selectDefect}
              />
            )}
            <SegmentedControl
              label="Marks"
              options={OVERLAY_OPTIONS.filter(
                ({value}) => value !== 'defects' || defects.length > 0,
              )}
              value={overlay}
              onChange={setOverlay}
            />
          </>
        )
      }>
      {uri ? (
        <ZoomableImage
          key={side}
          uri={uri}
          label={`${SIDE_LABELS[side]} of ${card.subjectName}`}
          aspectRatio={geometry ? getAspectRatio(geometry) : CARD_ASPECT_RATIO}
          focusRegion={focus.region ?? null}>
          {overlay === 'centering' && geometry && (
            <CenteringOverlay lines={geometry.centeringLines} />
          )}
          {overlay === 'defects' && geometry && (
            <DefectOverlay
              defects={defects}
              side={side}
              geometry={geometry}
              onSelect={selectDefect}
            />
          )}
        </ZoomableImage>
      ) : (
        <MissingImage />
      )}
    </Screen>
  );
}
