import {convertToCents} from '../common';
import type {GradeRange} from '../grading';
import type {GradedPrice} from './price.schema';

/** The costs of having one card graded and of selling it. */
export interface GradingFees {
  gradingCents: number;
  shippingCents: number;
  sellingPercentage: number;
}

/** October 2026: PSA's Standard service, its lowest return shipping, and eBay's fee for trading cards. */
export const DEFAULT_GRADING_FEES: GradingFees = {
  gradingCents: 5999,
  shippingCents: 1999,
  sellingPercentage: 13.25,
};

export interface GradingOutcome extends GradedPrice {
  /** The slab's price less the ungraded price and the fees; null when either price is missing. */
  gainCents: number | null;
}

export interface GradingOutlook {
  /** The grades of the estimated range, in ascending order. */
  outcomes: GradingOutcome[];
  /** Over the estimated range; "unknown" when any of its prices is missing. */
  verdict: 'gain' | 'mixed' | 'loss' | 'unknown';
  /** The lowest grade from which grading pays, possibly above the range; "none" when even a 10 loses. */
  breakEvenGrade: number | 'none' | 'unknown';
}

/** Either sale pays the selling fee, so only the fee on the difference counts against grading. */
function computeGainCents(
  slabValue: number,
  ungradedValue: number,
  fees: GradingFees,
): number {
  const premiumCents =
    convertToCents(slabValue) - convertToCents(ungradedValue);
  const sellingCents = Math.round(
    (premiumCents * fees.sellingPercentage) / 100,
  );
  return premiumCents - sellingCents - fees.gradingCents - fees.shippingCents;
}

function findBreakEvenGrade(
  outcomes: readonly GradingOutcome[],
): GradingOutlook['breakEvenGrade'] {
  let breakEvenGrade: number | 'none' = 'none';
  for (const {grade, gainCents} of [...outcomes].reverse()) {
    if (gainCents === null) {
      return 'unknown';
    }
    if (gainCents < 0) {
      break;
    }
    breakEvenGrade = grade;
  }
  return breakEvenGrade;
}

function getVerdict(
  outcomes: readonly GradingOutcome[],
): GradingOutlook['verdict'] {
  const gainsCents = outcomes.flatMap(({gainCents}) => gainCents ?? []);
  if (gainsCents.length === 0 || gainsCents.length < outcomes.length) {
    return 'unknown';
  }
  if (Math.min(...gainsCents) >= 0) {
    return 'gain';
  }
  return Math.max(...gainsCents) < 0 ? 'loss' : 'mixed';
}

/** Compares selling one copy ungraded with grading it first. `prices` ascend from the bottom of `gradeRange` to 10. */
export function computeGradingOutlook(
  prices: readonly GradedPrice[],
  gradeRange: GradeRange,
  ungradedValue: number | null,
  fees: GradingFees,
): GradingOutlook {
  const allOutcomes = prices.map(price => ({
    ...price,
    gainCents:
      price.median === null || ungradedValue === null
        ? null
        : computeGainCents(price.median, ungradedValue, fees),
  }));
  const outcomes = allOutcomes.filter(
    ({grade}) => grade <= Math.ceil(gradeRange.maxGrade),
  );
  const breakEvenGrade = findBreakEvenGrade(outcomes);
  return {
    outcomes,
    verdict: getVerdict(outcomes),
    breakEvenGrade:
      breakEvenGrade === 'none'
        ? findBreakEvenGrade(allOutcomes)
        : breakEvenGrade,
  };
}
