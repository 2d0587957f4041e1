import type {PurchaseTotals} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {formatCount} from '../../utils/formatters';
import {AmountRow} from '../pricing/AmountRow';
import {ChangePill} from '../pricing/ChangePill';
import {formatCents} from '../pricing/priceText';
import {AppText, Section} from '../shared';

export function PurchasesSection({
  cardCount,
  costCents,
  gain,
}: PurchaseTotals): ReactElement {
  return (
    <Section title="Since purchase">
      {cardCount > 0 && (
        <>
          <AmountRow label="You paid">
            <AppText variant="strong">{formatCents(costCents)}</AppText>
          </AmountRow>
          <AmountRow label="Value now">
            <AppText variant="strong">
              {formatCents(costCents + gain.amountCents)}
            </AppText>
          </AmountRow>
          <AmountRow label={gain.amountCents < 0 ? 'Loss' : 'Gain'}>
            <ChangePill change={gain} />
          </AmountRow>
        </>
      )}
      <AppText
        variant={cardCount > 0 ? 'caption' : 'secondary'}
        color="onSurfaceVariant">
        {cardCount > 0
          ? `For ${formatCount(cardCount, 'card')} with both a purchase price and a value.`
          : 'Open a card and add its purchase price to see your gain or loss here.'}
      </AppText>
    </Section>
  );
}
