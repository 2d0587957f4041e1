import {
  type Card,
  computeGradingOutlook,
  convertFromCents,
  convertToCents,
  type GradedPrice,
  type GradeRange,
  MESSAGES,
  systemClock,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useGradingFees} from '../../hooks/useGradingFees';
import {formatAge, formatCount, formatMoney} from '../../utils/formatters';
import {AppText, Notice} from '../shared';
import {AmountRow} from './AmountRow';
import {EditableAmountRow} from './EditableAmountRow';
import {describeOutlook} from './gradingText';
import {formatSignedCents, getChangeTone} from './priceText';

const FEE_FIELDS = [
  {field: 'gradingCents', label: 'Grading fee'},
  {field: 'shippingCents', label: 'Shipping and insurance'},
] as const;

interface GradingComparisonProps {
  card: Card;
  gradeRange: GradeRange;
  prices: GradedPrice[];
}

/** The gain or loss at each grade, and the amounts that it is computed from. */
export function GradingComparison({
  card,
  gradeRange,
  prices,
}: GradingComparisonProps): ReactElement {
  const {fees, saveFees} = useGradingFees();
  const {estimatedValue, valuedAt} = card;
  const outlook = computeGradingOutlook(
    prices,
    gradeRange,
    estimatedValue,
    fees,
  );
  return (
    <>
      <Notice {...describeOutlook(outlook)} />
      {[...outlook.outcomes]
        .reverse()
        .map(({grade, median, sampleCount, gainCents}) => (
          <AmountRow
            key={grade}
            label={`PSA ${grade}`}
            detail={
              median === null
                ? MESSAGES.insufficientMarketData
                : `${formatMoney(median)} · ${formatCount(sampleCount, 'listing')}`
            }>
            {gainCents !== null && (
              <AppText variant="price" color={getChangeTone(gainCents)}>
                {formatSignedCents(gainCents)}
              </AppText>
            )}
          </AmountRow>
        ))}
      <Divider />
      <AppText variant="caption" color="onSurfaceVariant">
        Each result is the slab's price, minus:
      </AppText>
      <AmountRow
        label={
          valuedAt
            ? `Ungraded price (${formatAge(valuedAt, systemClock.getNow())})`
            : 'Ungraded price'
        }>
        <AppText variant="strong">
          {estimatedValue === null ? 'Unknown' : formatMoney(estimatedValue)}
        </AppText>
      </AmountRow>
      <View>
        {FEE_FIELDS.map(({field, label}) => (
          <EditableAmountRow
            key={field}
            label={label}
            fieldLabel="Cost for one card"
            amount={convertFromCents(fees[field])}
            onSave={amount => saveFees({[field]: convertToCents(amount ?? 0)})}
          />
        ))}
        <EditableAmountRow
          label="Selling fee on the difference"
          fieldLabel="Percent of the sale price"
          unit="percentage"
          amount={fees.sellingPercentage}
          onSave={percentage => saveFees({sellingPercentage: percentage ?? 0})}
        />
      </View>
    </>
  );
}
