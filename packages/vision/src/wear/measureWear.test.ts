import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {getSamplePhotoPath} from '../../../../dev/samples';
import {detectCard} from '../detection';
import {decodePhoto} from '../image';
import {createReportImage} from '../pipeline/reportImage';
import {measureWear} from './measureWear';
import {scoreWear} from './scoreWear';

async function measureSampleSide(sampleId, side) {
  const photo = await decodePhoto(
    await readFile(getSamplePhotoPath(`${sampleId}-${side}`)),
  );
  const detection = await detectCard(photo);
  const cardImage = createReportImage(photo, detection.outline, 'grade');
  return measureWear({side, photo, detection, cardImage});
}

async function assessSample(sampleId) {
  return scoreWear(
    await measureSampleSide(sampleId, 'front'),
    await measureSampleSide(sampleId, 'back'),
  );
}

test.each(['baseball', 'basketball'])(
  'scores the undamaged %s sample 9 or more',
  async sampleId => {
    const {scores} = await assessSample(sampleId);
    expect(Math.min(...Object.values(scores))).toBeGreaterThanOrEqual(9);
  },
);

test('locates a worn corner and lowers that corner alone', async () => {
  const {scores, defects} = await assessSample('soccer');
  expect(scores.cornerTR).toBeLessThanOrEqual(8);
  expect(
    Math.min(scores.cornerTL, scores.cornerBL, scores.cornerBR),
  ).toBeGreaterThanOrEqual(9);
  const [{corner, side, boundingBox}] = defects;
  expect(corner).toBe('cornerTR');
  expect(boundingBox.x > 0.5).toBe(side === 'front');
  expect(boundingBox.y).toBeLessThan(0.03);
});

test('lowers the edge score for whitened edges', async () => {
  const {scores, defects} = await assessSample('fantasy');
  expect(scores.edges).toBeLessThanOrEqual(8);
  expect(defects[0].kind).toBe('edge_whitening');
});

test('gives a creased card a surface score of 5 or less', async () => {
  const {scores, defects} = await assessSample('hockey');
  expect(scores.surface).toBeLessThanOrEqual(5);
  expect(defects.map(defect => defect.kind)).toContain('crease');
});
