import {type ReactElement, useState} from 'react';
import {ValueChart} from '../../components/charts/ValueChart';
import {MoverSection} from '../../components/portfolio/MoverSection';
import {PurchasesSection} from '../../components/portfolio/PurchasesSection';
import {
  AppText,
  EmptyState,
  ErrorState,
  LoadingState,
  Panel,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
} from '../../components/shared';
import {usePortfolio} from '../../hooks/usePortfolio';
import type {StackScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import {
  DEFAULT_PERIOD_DAY_COUNT,
  PERIOD_DAY_COUNTS,
  type Portfolio,
} from '../../services/portfolio/loadPortfolio';

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map(value => ({
  value,
  label: `${value} days`,
}));

function PortfolioContent({trends, purchases}: Portfolio): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_PERIOD_DAY_COUNT);
  const {points, gainers, losers} = trends[dayCount];
  if (points.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title="No prices yet"
        message="Open a saved card and refresh its price to start the chart."
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <Panel>
        <ValueChart
          title="Collection value"
          points={points}
          valueVariant="value"
        />
        <AppText variant="caption" color="onSurfaceVariant">
          The cards you own now, at each day's asking prices. Adding a card
          never counts as a gain.
        </AppText>
      </Panel>
      <MoverSection title="Top gains" movers={gainers} />
      <MoverSection title="Top losses" movers={losers} />
      {gainers.length + losers.length === 0 && (
        <Section title="Top movers">
          <AppText variant="secondary" color="onSurfaceVariant">
            No price has changed in the last {dayCount} days. We check saved
            cards about once a week.
          </AppText>
        </Section>
      )}
      <PurchasesSection {...purchases} />
    </>
  );
}

export function PortfolioScreen({
  navigation,
}: StackScreenProps<'Portfolio'>): ReactElement {
  const {data: portfolio, error, refetch} = usePortfolio();
  const fallback = error ? (
    <ErrorState
      title="Couldn't load the price history"
      message={getErrorMessage(error)}
      onRetry={refetch}
    />
  ) : (
    <LoadingState label="Loading price history…" />
  );
  return (
    <Screen
      header={<ScreenHeader title="Portfolio" onBack={navigation.goBack} />}>
      {portfolio ? <PortfolioContent {...portfolio} /> : fallback}
    </Screen>
  );
}
