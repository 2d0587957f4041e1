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
