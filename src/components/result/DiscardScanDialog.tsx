import type {ReactElement} from 'react';
import {useDeleteCard, useDeleteReport} from '../../hooks/useCard';
import {MutationConfirmDialog} from '../shared';

const CREDIT_WARNING = "You won't get the credit back.";

interface DiscardScanDialogProps {
  cardId: string;
  /** The report of a regrade. When given, only that report is deleted. */
  regradeReportId?: string;
  hasReport: boolean;
  onDiscarded: () => void;
  onClose: () => void;
}

export function DiscardScanDialog({
  cardId,
  regradeReportId,
  hasReport,
  onDiscarded,
  onClose,
}: DiscardScanDialogProps): ReactElement {
  const deleteCard = useDeleteCard();
  const deleteReport = useDeleteReport();
  const commonProps = {
    confirmLabel: 'Discard',
    onSuccess: onDiscarded,
    onClose,
  };
  return regradeReportId ? (
    <MutationConfirmDialog
      {...commonProps}
      title="Discard this report?"
      message={`The card and any earlier reports stay. ${CREDIT_WARNING}`}
      mutation={deleteReport}
      input={regradeReportId}
    />
  ) : (
    <MutationConfirmDialog
      {...commonProps}
      title="Discard this scan?"
      message={
        hasReport
          ? `Its photos and report will be deleted. ${CREDIT_WARNING}`
          : 'Its photos will be deleted.'
      }
      mutation={deleteCard}
      input={cardId}
    />
  );
}
