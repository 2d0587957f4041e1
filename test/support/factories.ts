import {
  computeCenteringPercentages,
  type GradeMeasurements,
  type Identification,
  type SideGeometry,
} from '@mintgauge/core';
import sharp from 'sharp';
import type {Listing} from '../../server/src/prices/MarketSource';

export function buildIdentification(
  overrides: Partial<Identification> = {},
): Identification {
  return {
    category: 'basketball',
    subjectName: 'Michael Jordan',
    year: 1986,
    setName: 'Fleer',
    manufacturer: 'Fleer',
    cardNumber: '57',
    variant: null,
    language: 'English',
    serialNumber: null,
    slab: null,
    confidence: 0.95,
    candidates: [],
    ...overrides,
  };
}

/** Centering of 55/45 left-right and 60/40 top-bottom. */
export const SIDE_GEOMETRY: SideGeometry = {
  imageWidthPixels: 350,
  imageHeightPixels: 480,
  cornerNames: ['cornerTL', 'cornerTR', 'cornerBR', 'cornerBL'],
  cardBounds: {x: 0.04, y: 0.03, width: 0.92, height: 0.94},
  centeringLines: {
    leftRight: {
      outerStart: 0.04,
      innerStart: 0.095,
      innerEnd: 0.915,
      outerEnd: 0.96,
    },
    topBottom: {
      outerStart: 0.03,
      innerStart: 0.078,
      innerEnd: 0.938,
      outerEnd: 0.97,
    },
  },
};

/** Returns measurements whose centering score is 9 and overall grade 8.5. */
export function buildMeasurements(
  overrides: Partial<GradeMeasurements> = {},
): GradeMeasurements {
  const {centeringLines} = SIDE_GEOMETRY;
  return {
    cornerTL: 9,
    cornerTR: 8,
    cornerBL: 9.5,
    cornerBR: 9,
    edges: 8.5,
    surface: 9,
    centeringPercentages: computeCenteringPercentages(
      centeringLines,
      centeringLines,
    ),
    defects: [
      {
        side: 'front',
        kind: 'corner_whitening',
        corner: 'cornerTR',
        severity: 'minor',
        boundingBox: {x: 0.9, y: 0.03, width: 0.06, height: 0.04},
      },
    ],
    wearGradeRange: {minGrade: 7, maxGrade: 9},
    psaGradeRange: {minGrade: 7, maxGrade: 9},
    explanation: 'Slight whitening on the top right corner limits the grade.',
    geometry: {
      front: SIDE_GEOMETRY,
      back: {
        ...SIDE_GEOMETRY,
        cornerNames: ['cornerTR', 'cornerTL', 'cornerBL', 'cornerBR'],
      },
    },
    modelVersion: 'fake',
    ...overrides,
  };
}

export function buildListings(pricesCents: readonly number[]): Listing[] {
  return pricesCents.map((priceCents, index) => ({
    id: `listing-${index + 1}`,
    title: `1986 Fleer Michael Jordan #57 (listing ${index + 1})`,
    priceCents,
    currency: 'USD',
    listingUrl: `https://listings.example/item/${index + 1}`,
    imageUrl: null,
  }));
}

/** Returns a JPEG of one colour. */
export function createJpeg({
  width = 120,
  height = 160,
  background = '#3a6ea5',
} = {}): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();
}
