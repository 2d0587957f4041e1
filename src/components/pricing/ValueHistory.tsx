import {type Card, computeHoldingValue} from '@mintgauge/core';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useUpdateCard} from '../../hooks/useCard';
import {usePriceSnapshots} from '../../hooks/usePrice';
import {formatCount} from '../../utils/formatters';
import {listDailyPoints} from '../charts/listDailyPoints';
import {ValueChart} from '../charts/ValueChart';
import {AppText, Section} from '../shared';
import {AmountRow} from './AmountRow';
import {ChangePill} from './ChangePill';
import {EditableAmountRow} from './EditableAmountRow';

const TITLE = 'Value over time';

/** The chart of one copy's value, and the owner's gain or loss against the purchase price. */
export function ValueHistory({card}: {card: Card}): ReactElement {
  const {data: snapshots} = usePriceSnapshots(card.id);
  const updateCard = useUpdateCard();
  const points = useMemo(() => listDailyPoints(snapshots ?? []), [snapshots]);
  const {gain} = computeHoldingValue(card);
  return (
    <Section title={TITLE}>
      {points.length > 0 && <ValueChart title={TITLE} points={points} />}
      {snapshots?.length === 0 && (
        <AppText variant="secondary" color="onSurfaceVariant">
          No prices yet. The chart starts with this card's first price.
        </AppText>
      )}
      <View>
        <Divider />
        <EditableAmountRow
          label="Purchase price"
          fieldLabel="Paid for one copy"
          amount={card.purchasePrice}
          onSave={purchasePrice =>
            updateCard.mutateAsync({cardId: card.id, patch: {purchasePrice}})
          }
        />
        {gain && (
          <AmountRow
            label={`${gain.amountCents < 0 ? 'Loss' : 'Gain'} ${card.quantity > 1 ? `on ${formatCount(card.quantity, 'copy', 'copies')}` : 'since purchase'}`}>
            <ChangePill change={gain} />
          </AmountRow>
        )}
      </View>
    </Section>
  );
}
