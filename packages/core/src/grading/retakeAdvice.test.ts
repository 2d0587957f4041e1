import {expect, test} from 'vitest';
import {rejectionReasonSchema} from '../analysis';
import {getRetakeAdvice} from './retakeAdvice';

test('gives distinct advice for each rejection reason', () => {
  const reasons = rejectionReasonSchema.options;
  const advice = reasons.map(
    reason => getRetakeAdvice({reason, side: 'front'}).advice,
  );
  expect(new Set(advice).size).toBe(reasons.length);
});

test.each(['blurred', 'too_dark', 'glare', 'edge_cut_off'])(
  'names the rejected side for %s',
  reason => {
    expect(getRetakeAdvice({reason, side: 'back'}).title).toContain('back');
  },
);
