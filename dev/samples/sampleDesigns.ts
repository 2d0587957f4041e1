import {
  CORNER_NAMES,
  EDGE_NAMES,
  type CardDesign,
  type RenderedDefect,
} from './card/CardDesign';
import {createCardDesign, PALETTES} from './card/createCardDesign';
import {SAMPLE_CARDS, type SampleCardId} from './sampleCards';

const DESIGN_OVERRIDES: Record<SampleCardId, Partial<CardDesign>> = {
  baseball: {
    layout: 'modern',
    teamName: 'Harbor City Herons',
    year: 2024,
    cardNumber: 57,
    palette: PALETTES.harbor,
    skinColor: '#d99a6c',
    frontBorderColor: '#f7f6f2',
    backBorderColor: '#f7f6f2',
    borderWidthMm: 2.8,
    centering: {frontLeft: 51, frontTop: 48, backLeft: 52, backTop: 51},
  },
  basketball: {
    layout: 'modern',
    teamName: 'Summit Comets',
    year: 2021,
    cardNumber: 104,
    palette: PALETTES.comet,
    skinColor: '#96603a',
    frontBorderColor: 'silver-foil',
    backBorderColor: '#f7f6f2',
    borderWidthMm: 2.8,
    centering: {frontLeft: 68, frontTop: 44, backLeft: 36, backTop: 46},
  },
  fantasy: {
    year: 2019,
    cardNumber: 42,
    palette: PALETTES.ember,
    frontBorderColor: '#131217',
    backBorderColor: '#131217',
    borderWidthMm: 2.7,
    centering: {frontLeft: 53, frontTop: 52, backLeft: 46, backTop: 53},
    defects: [
      {kind: 'edge_whitening', edge: 'left', severity: 0.25},
      {kind: 'edge_whitening', edge: 'bottom', severity: 0.15},
    ],
  },
  soccer: {
    layout: 'modern',
    teamName: 'Costa Verde Marlins',
    year: 2016,
    cardNumber: 83,
    palette: PALETTES.verde,
    skinColor: '#c98a5b',
    frontBorderColor: 'gold-foil',
    backBorderColor: '#10231f',
    borderWidthMm: 2.8,
    centering: {frontLeft: 44, frontTop: 53, backLeft: 55, backTop: 52},
    defects: [{kind: 'worn_corner', corner: 'TR', severity: 0.8}],
  },
  hockey: {
    layout: 'classic',
    teamName: 'Northgate Lynx',
    year: 1974,
    cardNumber: 132,
    palette: PALETTES.brick,
    skinColor: '#f1c29a',
    frontBorderColor: '#efe4c8',
    backBorderColor: '#d9c7a0',
    borderWidthMm: 3.3,
    centering: {frontLeft: 41, frontTop: 62, backLeft: 57, backTop: 60},
    defects: [
      {kind: 'crease', severity: 0.75},
      {kind: 'stain', side: 'back', severity: 0.5},
      ...CORNER_NAMES.map((corner, index): RenderedDefect => ({
        kind: 'rounded_corner',
        corner,
        severity: 0.3 + 0.1 * index,
      })),
      ...EDGE_NAMES.map((edge): RenderedDefect => ({
        kind: 'edge_whitening',
        edge,
        severity: 0.35,
      })),
    ],
  },
};

/** Returns the ground truth of a committed sample card. */
export function getSampleDesign(id: SampleCardId): CardDesign {
  const index = SAMPLE_CARDS.findIndex(card => card.id === id);
  return createCardDesign(index + 1, {
    theme: id,
    subjectName: SAMPLE_CARDS[index].subjectName,
    ...DESIGN_OVERRIDES[id],
  });
}
