import {countCreditsLeft, type Entitlement} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {formatDate} from '../../utils/formatters';
import {Headline} from '../shared';

const COMMON_BENEFITS =
  'Every plan has unlimited identification, price checks and history.';

export function PaywallHeadline({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement {
  return countCreditsLeft(entitlement) > 0 ? (
    <Headline
      variant="value"
      title="Choose your plan"
      message={COMMON_BENEFITS}
    />
  ) : (
    <Headline
      variant="value"
      title="You're out of grades"
      message={`Your credits refresh on ${formatDate(entitlement.periodEnd)}. ${COMMON_BENEFITS}`}
    />
  );
}
