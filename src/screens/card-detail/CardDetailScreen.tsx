import {useState, type ReactElement} from 'react';
import {LinkEmailOffer} from '../../components/account/LinkEmailOffer';
import {CardFallback} from '../../components/cards/CardFallback';
import {OwnershipSection} from '../../components/cards/OwnershipSection';
import {ExportCardButton} from '../../components/export/ExportCardButton';
import {IdentificationBlock} from '../../components/identification/IdentificationBlock';
import {PriceBlock} from '../../components/pricing/PriceBlock';
import {ValueHistory} from '../../components/pricing/ValueHistory';
import {WorthGrading} from '../../components/pricing/WorthGrading';
import {ReportHistory} from '../../components/report/ReportHistory';
import {useStartCapture} from '../../components/scan/useStartCapture';
import {
  AppButton,
  AppIconButton,
  ButtonRow,
  MutationConfirmDialog,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useCard, useDeleteCard, useReports} from '../../hooks/useCard';
import type {StackScreenProps} from '../../navigation/routes';

export function CardDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CardDetail'>): ReactElement {
  const {cardId} = route.params;
  const cardQuery = useCard(cardId);
  const reportsQuery = useReports(cardId);
  const deleteCard = useDeleteCard();
  const startCapture = useStartCapture();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const card = cardQuery.data;
  const reports = reportsQuery.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Card Detail"
          onBack={navigation.goBack}
          actions={
            card && (
              <>
                <ExportCardButton label="Export" card={card} />
                <AppIconButton
                  icon="trash-can-outline"
                  label="Delete card"
                  onPress={() => setIsConfirmingDelete(true)}
                />
              </>
            )
          }
        />
      }
      footer={
        card &&
        reports && (
          <ButtonRow
            secondary={
              card.frontImageId === null && (
                <AppButton
                  variant="text"
                  label="Add photos"
                  onPress={() => startCapture({kind: 'identify', cardId})}
                />
              )
            }
            primary={
              <AppButton
                variant="secondary"
                icon="camera"
                label={`${reports.length > 0 ? 'Regrade' : 'Grade this card'} (1 credit)`}
                onPress={() => startCapture({kind: 'grade', cardId})}
              />
            }
          />
        )
      }>
      {card && reports ? (
        <>
          <LinkEmailOffer />
          <IdentificationBlock card={card} report={reports[0]} />
          <ValueHistory card={card} />
          <OwnershipSection card={card} />
          {/* The key selects a new report when one arrives. */}
          {reports.length > 0 && (
            <ReportHistory key={reports[0].id} reports={reports} />
          )}
          <WorthGrading card={card} report={reports[0]} />
          <PriceBlock cardId={cardId} />
        </>
      ) : (
        <CardFallback query={card ? reportsQuery : cardQuery} />
      )}
      {isConfirmingDelete && (
        <MutationConfirmDialog
          title="Delete this card?"
          message="Its reports, price history and photos will be deleted too. This can't be undone."
          confirmLabel="Delete"
          mutation={deleteCard}
          input={cardId}
          onSuccess={navigation.goBack}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
