import {type Card, type GradeReport, systemClock} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useGradedPrices} from '../../hooks/usePrice';
import {getErrorMessage} from '../../services/api/errors';
import {formatAge, formatGradeRange} from '../../utils/formatters';
import {AppButton, AppText, Notice, Section, Tag} from '../shared';
import {GradingComparison} from './GradingComparison';
import {isSamplePrice, MISSING_PRICE_TITLES} from './priceText';

function WorthGradingSection({
  card,
  report,
}: {
  card: Card;
  report: GradeReport;
}): ReactElement {
  const {
    data: reply,
    error,
    isFetching,
    refetch,
  } = useGradedPrices(card, report);
  const rangeText = `PSA ${formatGradeRange(report.psaGradeRange)}`;
  return (
    <Section
      title="Worth grading?"
      accessory={
        isSamplePrice(reply) && <Tag tone="warning" label="Sample prices" />
      }>
      {reply?.status === 'ok' ? (
        <>
          <GradingComparison
            card={card}
            gradeRange={report.psaGradeRange}
            prices={reply.prices}
          />
          <AppText variant="caption" color="onSurfaceVariant">
            {rangeText} is an estimate from your photos, and PSA may give
            another grade. Slab prices are median asking prices, checked{' '}
            {formatAge(reply.takenAt, systemClock.getNow())}.
          </AppText>
        </>
      ) : (
        <>
          <AppText variant="secondary" color="onSurfaceVariant">
            See what you would gain or lose, after fees, if this card came back
            at its estimated {rangeText}.
          </AppText>
          {!isFetching && (error || reply) && (
            <Notice
              tone="error"
              message={
                error
                  ? getErrorMessage(error)
                  : `${MISSING_PRICE_TITLES.unavailable}.`
              }
            />
          )}
          <AppButton
            variant="secondary"
            icon="scale-balance"
            label="Compare PSA prices"
            isLoading={isFetching}
            onPress={() => refetch()}
          />
        </>
      )}
    </Section>
  );
}

/** Compares the card's ungraded price with its prices in PSA slabs. Renders nothing for a slab or without a report. */
export function WorthGrading({
  card,
  report,
}: {
  card: Card;
  report: GradeReport | undefined;
}): ReactElement | null {
  return report && card.slab === null ? (
    <WorthGradingSection card={card} report={report} />
  ) : null;
}
