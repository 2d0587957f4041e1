/** A rotated rectangle around one line of text, in the units of its `TextPlane`. */
export interface TextBox {
  centerX: number;
  centerY: number;
  /** Extent along the reading direction. */
  length: number;
  /** Extent across the reading direction. */
  thickness: number;
  /** Reading direction, clockwise from the plane's x axis. */
  angleRadians: number;
}

/** Returns the same rectangle, read from its other end. */
export function reverseTextBox(box: TextBox): TextBox {
  return {...box, angleRadians: box.angleRadians + Math.PI};
}

/** Returns the part of `box` between two distances from its start. */
export function sliceTextBox(
  box: TextBox,
  startOffset: number,
  endOffset: number,
): TextBox {
  const shift = (startOffset + endOffset - box.length) / 2;
  return {
    ...box,
    centerX: box.centerX + shift * Math.cos(box.angleRadians),
    centerY: box.centerY + shift * Math.sin(box.angleRadians),
    length: endOffset - startOffset,
  };
}

/** Returns the offset of `other`'s centre from that of `box`, along and across the reading direction of `box`. */
export function measureOffset(
  box: TextBox,
  other: TextBox,
): {along: number; across: number} {
  const deltaX = other.centerX - box.centerX;
  const deltaY = other.centerY - box.centerY;
  const cosine = Math.cos(box.angleRadians);
  const sine = Math.sin(box.angleRadians);
  return {
    along: deltaX * cosine + deltaY * sine,
    across: deltaY * cosine - deltaX * sine,
  };
}

export function isVerticalBox(box: TextBox): boolean {
  return Math.abs(Math.sin(box.angleRadians)) > Math.SQRT1_2;
}

/** Tests whether `box` lies on the line of `cover` and overhangs it by less than `tolerance` times its thickness. */
export function isCoveredBy(
  box: TextBox,
  cover: TextBox,
  tolerance: number,
): boolean {
  const {along, across} = measureOffset(cover, box);
  return (
    isVerticalBox(box) === isVerticalBox(cover) &&
    Math.abs(across) < cover.thickness / 4 &&
    Math.abs(along) + (box.length - cover.length) / 2 <
      tolerance * cover.thickness
  );
}

/** Returns the start of `box`, at most `maxElongation` times as long as it is thick. */
export function truncateTextBox(box: TextBox, maxElongation: number): TextBox {
  return sliceTextBox(
    box,
    0,
    Math.min(box.length, maxElongation * box.thickness),
  );
}
