import {useState, type ReactElement} from 'react';
import {CardFallback} from '../../components/cards/CardFallback';
import {ExportCardButton} from '../../components/export/ExportCardButton';
import {SaveCardsDialog} from '../../components/folders/SaveCardsDialog';
import {IdentificationBlock} from '../../components/identification/IdentificationBlock';
import {PriceBlock} from '../../components/pricing/PriceBlock';
import {WorthGrading} from '../../components/pricing/WorthGrading';
import {ReportView} from '../../components/report/ReportView';
import {DiscardScanDialog} from '../../components/result/DiscardScanDialog';
import {
  AppButton,
  ButtonRow,
  Notice,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useCard, useReports} from '../../hooks/useCard';
import type {StackScreenProps} from '../../navigation/routes';

export function ResultScreen({
  navigation,
  route,
}: StackScreenProps<'Result'>): ReactElement {
  const {
    cardId,
    reportId,
    isRegrade = false,
    mismatchedSubjectName,
  } = route.params;
  const cardQuery = useCard(cardId);
  const reportsQuery = useReports(cardId);
  const [openDialog, setOpenDialog] = useState<'save' | 'discard' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const card = cardQuery.data;
  const reports = reportsQuery.data;
  const scanReport = reportId
    ? reports?.find(({id}) => id === reportId)
    : reports?.[0];
  // A centering adjustment stores a newer report on the same images.
  const report = reports?.find(
    ({frontImageId}) => frontImageId === scanReport?.frontImageId,
  );
  // A scan of a saved card that produced no report added nothing that could be discarded.
  const canDiscard = !isRegrade || reportId !== undefined || !card?.savedAt;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Result"
          onBack={navigation.goBack}
          actions={
            card && (
              <ExportCardButton
                label="Share"
                card={card}
                reportId={report?.id}
              />
            )
          }
        />
      }
      footer={
        card && (
          <ButtonRow
            secondary={
              canDiscard && (
                <AppButton
                  variant="dangerText"
                  label="Discard"
                  onPress={() => setOpenDialog('discard')}
                />
              )
            }
            primary={
              isRegrade && card.savedAt ? (
                <AppButton
                  icon="check"
                  label="Done"
                  onPress={() => navigation.popTo('CardDetail', {cardId})}
                />
              ) : (
                <AppButton
                  label="Save to collection"
                  onPress={() => setOpenDialog('save')}
                />
              )
            }
          />
        )
      }>
      {card && reports ? (
        <>
          {mismatchedSubjectName ? (
            <Notice
              tone="warning"
              message={`These photos look like ${mismatchedSubjectName}, not ${card.subjectName}. If it's another card, discard this report.`}
            />
          ) : null}
          <IdentificationBlock card={card} report={report} />
          {report && <ReportView report={report} />}
          <WorthGrading card={card} report={report} />
          <PriceBlock cardId={cardId} />
        </>
      ) : (
        <CardFallback query={card ? reportsQuery : cardQuery} />
      )}
      {openDialog === 'save' && (
        <SaveCardsDialog
          action="save"
          cardIds={[cardId]}
          onSaved={() => navigation.replace('CardDetail', {cardId})}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'discard' && (
        <DiscardScanDialog
          cardId={cardId}
          regradeReportId={isRegrade ? reportId : undefined}
          hasReport={report !== undefined}
          onDiscarded={navigation.goBack}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
