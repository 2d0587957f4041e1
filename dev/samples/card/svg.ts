/** Size of the printed panel inside the border, in the units of all layouts (about a millimetre each). */
export const PANEL_WIDTH = 58;
export const PANEL_HEIGHT = 83;

export type Coordinate = readonly [x: number, y: number];
export type Attributes = Record<string, string | number>;

/** Serializes an SVG element. Attribute values must not contain quotation marks. */
export function createElement(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function drawGroup(
  attributes: Attributes,
  ...children: string[]
): string {
  return createElement('g', attributes, ...children);
}

export function drawRepeated(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => drawItem(index)).join('');
}

export function fillPath(
  pathData: string,
  fill: string,
  attributes: Attributes = {},
): string {
  return createElement('path', {d: pathData, fill, ...attributes});
}

export function strokePath(
  pathData: string,
  stroke: string,
  strokeWidth: number,
  attributes: Attributes = {},
): string {
  return fillPath(pathData, 'none', {
    stroke,
    'stroke-width': strokeWidth,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

export function drawRectangle(
  [x, y, width, height]: readonly [number, number, number, number],
  fill: string,
  attributes: Attributes = {},
): string {
  return createElement('rect', {x, y, width, height, fill, ...attributes});
}

/** Fills the panel and the bleed that the border covers. */
export function fillPanel(fill: string): string {
  return drawRectangle([-1, -1, PANEL_WIDTH + 2, PANEL_HEIGHT + 2], fill);
}

export function drawCircle(
  [cx, cy]: Coordinate,
  radius: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return createElement('circle', {cx, cy, r: radius, fill, ...attributes});
}

export function createStroke(stroke: string, strokeWidth: number): Attributes {
  return {stroke, 'stroke-width': strokeWidth, 'stroke-linejoin': 'round'};
}

/** Returns the path data of a polyline. */
export function formatPolyline(points: readonly Coordinate[]): string {
  return `M${points.join('L')}`;
}

export function interpolateCoordinate(
  start: Coordinate,
  end: Coordinate,
  fraction: number,
): Coordinate {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

export function drawStar(
  [x, y]: Coordinate,
  pointCount: number,
  [outerRadius, innerRadius]: readonly [number, number],
  fill: string,
): string {
  const points = Array.from(
    {length: 2 * pointCount},
    (_, index): Coordinate => {
      const radius = index % 2 === 0 ? outerRadius : innerRadius;
      const angle = (Math.PI * index) / pointCount;
      return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
    },
  );
  return fillPath(`${formatPolyline(points)}Z`, fill);
}

/** Defines a gradient of evenly spaced colours across the bounding box of the shape that uses it. */
export function defineGradient(
  id: string,
  direction: 'vertical' | 'horizontal' | 'diagonal' | 'radial',
  colors: readonly string[],
): string {
  const stops = colors.map((color, index) =>
    createElement('stop', {
      offset: index / (colors.length - 1),
      'stop-color': color,
    }),
  );
  return direction === 'radial'
    ? createElement('radialGradient', {id}, ...stops)
    : createElement(
        'linearGradient',
        {
          id,
          x2: Number(direction !== 'vertical'),
          y2: Number(direction !== 'horizontal'),
        },
        ...stops,
      );
}

/** Interpolates two #rrggbb colours. */
export function mixColors(
  start: string,
  end: string,
  fraction: number,
): string {
  const endChannels = Buffer.from(end.slice(1), 'hex');
  const channels = Buffer.from(start.slice(1), 'hex').map((value, index) =>
    Math.round(value + (endChannels[index] - value) * fraction),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
