import type {ReactElement} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {CardFallback} from '../../components/cards/CardFallback';
import {LightStatusBar, Screen, ScreenHeader} from '../../components/shared';
import {CardViewer} from '../../components/viewer/CardViewer';
import {useCard, useReports} from '../../hooks/useCard';
import type {StackScreenProps} from '../../navigation/routes';
import {DARK_THEME} from '../../theme';

/** Shows a card's images at full size. It is dark in both themes, so that wear at the card's edges stands out. */
export function ViewerScreen({
  navigation,
  route,
}: StackScreenProps<'Viewer'>): ReactElement {
  const {cardId, reportId, ...initialTarget} = route.params;
  const cardQuery = useCard(cardId);
  const reportsQuery = useReports(cardId);
  const card = cardQuery.data;
  return (
    <ThemeProvider theme={DARK_THEME}>
      <LightStatusBar />
      {card && reportsQuery.data ? (
        <CardViewer
          card={card}
          report={reportsQuery.data.find(({id}) => id === reportId)}
          initialTarget={initialTarget}
          onClose={navigation.goBack}
        />
      ) : (
        <Screen
          header={<ScreenHeader title="Photos" onBack={navigation.goBack} />}>
          <CardFallback query={card ? reportsQuery : cardQuery} />
        </Screen>
      )}
    </ThemeProvider>
  );
}
