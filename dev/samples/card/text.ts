import {createRequire} from 'node:module';
import sharp from 'sharp';
import {createElement, type Coordinate} from './svg';

const FONT_FACES = {
  regular: {fileStem: '500Medium', weight: 500, style: 'normal'},
  italic: {fileStem: '500Medium_Italic', weight: 500, style: 'italic'},
  bold: {fileStem: '700Bold', weight: 700, style: 'normal'},
  black: {fileStem: '900Black', weight: 900, style: 'normal'},
  blackItalic: {fileStem: '900Black_Italic', weight: 900, style: 'italic'},
} as const;

export interface TextStyle {
  size: number;
  fill: string;
  face?: keyof typeof FONT_FACES;
  anchor?: 'start' | 'middle' | 'end';
  letterSpacing?: number;
}

let fontRegistration: Promise<unknown> | undefined;

/** Makes Inter available to SVG text. Rendering text with `fontfile` adds that file to the process's Fontconfig set. */
export function registerFonts(): Promise<unknown> {
  // Pango defaults to Core Text on macOS, which ignores Fontconfig.
  process.env.PANGOCAIRO_BACKEND = 'fontconfig';
  fontRegistration ??= Promise.all(
    Object.values(FONT_FACES).map(({fileStem}) => {
      const fontfile = createRequire(import.meta.url).resolve(
        `@expo-google-fonts/inter/${fileStem}/Inter_${fileStem}.ttf`,
      );
      return sharp({text: {text: 'A', font: 'Inter', fontfile}})
        .raw()
        .toBuffer();
    }),
  );
  return fontRegistration;
}

export function drawText(
  content: string,
  [x, y]: Coordinate,
  style: TextStyle,
): string {
  const face = FONT_FACES[style.face ?? 'bold'];
  return createElement(
    'text',
    {
      x,
      y,
      fill: style.fill,
      'font-family': 'Inter',
      'font-size': style.size,
      'font-weight': face.weight,
      'font-style': face.style,
      'text-anchor': style.anchor ?? 'start',
      'letter-spacing': style.letterSpacing ?? 0,
    },
    `<![CDATA[${content}]]>`,
  );
}

export function drawParagraph(
  lines: readonly string[],
  [x, y]: Coordinate,
  style: TextStyle,
): string {
  return lines
    .map((line, index) =>
      drawText(line, [x, y + index * style.size * 1.42], style),
    )
    .join('');
}
