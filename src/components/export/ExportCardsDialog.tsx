import type {ReactElement} from 'react';
import {formatCount} from '../../utils/formatters';
import {createEbayFormat, ExportDialog} from './ExportDialog';

interface ExportCardsDialogProps {
  cardIds: readonly string[];
  onClose: () => void;
}

export function ExportCardsDialog({
  cardIds,
  onClose,
}: ExportCardsDialogProps): ReactElement {
  return (
    <ExportDialog
      title={`Export ${formatCount(cardIds.length, 'card')}`}
      formats={[
        {
          icon: 'table',
          title: 'CSV spreadsheet',
          description: 'Includes your notes and what you paid',
          shareFile: exporter => exporter.shareCollectionCsv(cardIds),
        },
        createEbayFormat(cardIds),
      ]}
      onClose={onClose}
    />
  );
}
