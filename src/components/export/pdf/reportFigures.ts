import type {
  BoundingBox,
  CardSide,
  CenteringLines,
  Defect,
  SideGeometry,
} from '@mintgauge/core';
import {clamp} from 'es-toolkit';
import {formatLayoutPercentage} from '../../../utils/formatters';
import {
  CENTERING_LINES,
  DEFECT_OUTLINE_OFFSET,
} from '../../report/reportConstants';
import {html, type Html, type HtmlContent} from './html';

/** In CSS pixels. Two images of this width fit the narrower page. */
const MAX_IMAGE_SIZE = {width: 326, height: 380};
const WHOLE_IMAGE: BoundingBox = {x: 0, y: 0, width: 1, height: 1};
const NUMBER_SIZE = 18;

interface Size {
  width: number;
  height: number;
}

/** Shows `region` of a side's image. The image is a CSS class, so that the document holds its bytes once for all crops. */
function renderCrop(
  side: CardSide,
  region: BoundingBox,
  size: Size,
  overlay?: HtmlContent,
): Html {
  const [left, top, width, height] = [
    -region.x / region.width,
    -region.y / region.height,
    1 / region.width,
    1 / region.height,
  ].map(formatLayoutPercentage);
  return html`<div
    class="frame"
    style="width: ${size.width}px; height: ${size.height}px">
    <div
      class="photo ${side}"
      style="left: ${left}; top: ${top}; width: ${width}; height: ${height}"></div>
    ${overlay}
  </div>`;
}

export function renderCloseUp(
  side: CardSide,
  region: BoundingBox,
  sizePixels: number,
): Html {
  return renderCrop(side, region, {width: sizePixels, height: sizePixels});
}

function fitImage({imageWidthPixels, imageHeightPixels}: SideGeometry): Size {
  const scale = Math.min(
    MAX_IMAGE_SIZE.width / imageWidthPixels,
    MAX_IMAGE_SIZE.height / imageHeightPixels,
  );
  return {
    width: Math.round(scale * imageWidthPixels),
    height: Math.round(scale * imageHeightPixels),
  };
}

/** SVG places a line between pixels, where a box would be rounded by up to 0.1 mm of card. */
function renderCenteringLines(
  {leftRight, topBottom}: CenteringLines,
  {width, height}: Size,
): Html {
  const paths = CENTERING_LINES.map(({name, color}) => {
    const verticalPath =
      leftRight && `M${leftRight[name] * width} 0 V${height}`;
    const horizontalPath =
      topBottom && `M0 ${topBottom[name] * height} H${width}`;
    return html`<path
      d="M0 0 ${verticalPath} ${horizontalPath}"
      stroke="${color}" />`;
  });
  return html`<div>
    <svg width="${width}" height="${height}">${paths}</svg>
  </div>`;
}

export function renderCenteringImage(
  side: CardSide,
  geometry: SideGeometry,
): Html {
  const size = fitImage(geometry);
  return renderCrop(
    side,
    WHOLE_IMAGE,
    size,
    renderCenteringLines(geometry.centeringLines, size),
  );
}

function renderDefectMark(
  {boundingBox}: Defect,
  defectIndex: number,
  size: Size,
): Html {
  const left = boundingBox.x * size.width - DEFECT_OUTLINE_OFFSET;
  const top = boundingBox.y * size.height - DEFECT_OUTLINE_OFFSET;
  const width = boundingBox.width * size.width + 2 * DEFECT_OUTLINE_OFFSET;
  const height = boundingBox.height * size.height + 2 * DEFECT_OUTLINE_OFFSET;
  // The number sits beside the box's longer side, toward the centre of the image.
  const getNumberStart = (
    start: number,
    length: number,
    imageLength: number,
    isBeside: boolean,
  ): number => {
    const besideStart =
      start + length / 2 < imageLength / 2
        ? start + length
        : start - NUMBER_SIZE;
    return clamp(
      isBeside ? besideStart : start + (length - NUMBER_SIZE) / 2,
      0,
      imageLength - NUMBER_SIZE,
    );
  };
  const numberLeft = getNumberStart(left, width, size.width, width <= height);
  const numberTop = getNumberStart(top, height, size.height, width > height);
  return html`<div
      class="defect-box"
      style="left: ${left}px; top: ${top}px; width: ${width}px; height: ${height}px"></div>
    <div
      class="defect-number"
      style="left: ${numberLeft}px; top: ${numberTop}px">
      ${defectIndex + 1}
    </div>`;
}

/** `defects` are all of the report's; a defect's index gives its number. */
export function renderDefectImage(
  side: CardSide,
  geometry: SideGeometry,
  defects: readonly Defect[],
): Html {
  const size = fitImage(geometry);
  return renderCrop(
    side,
    WHOLE_IMAGE,
    size,
    defects.map(
      (defect, defectIndex) =>
        defect.side === side && renderDefectMark(defect, defectIndex, size),
    ),
  );
}
