import type {Card} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useReports} from '../../hooks/useCard';
import {ReportChoices} from '../report/ReportChoices';
import {AppIconButton, AppText} from '../shared';
import {createEbayFormat, ExportDialog} from './ExportDialog';
import {renderReportHtml} from './pdf/renderReportHtml';

interface ExportCardButtonProps {
  label: 'Share' | 'Export';
  card: Card;
  /** Without it, the user chooses among the card's reports. */
  reportId?: string;
}

function ExportCardDialog({
  label,
  card,
  reportId,
  onClose,
}: ExportCardButtonProps & {onClose: () => void}): ReactElement {
  const {data: reports = []} = useReports(card.id);
  const [selectedReportId, setSelectedReportId] = useState(reportId);
  const reference = {
    cardId: card.id,
    reportId: selectedReportId ?? reports[0]?.id,
  };
  const isGraded = reports.length > 0;
  return (
    <ExportDialog
      title={`${label} ${isGraded ? 'report' : 'card'}`}
      formats={[
        {
          icon: 'file-document-outline',
          title: 'PDF report',
          description: isGraded
            ? 'Photos, grade, close-ups and value'
            : 'Photos, details and value',
          shareFile: exporter =>
            exporter.shareReportPdf(reference, renderReportHtml),
        },
        {
          icon: 'table',
          title: 'CSV spreadsheet',
          description: 'For Excel, Numbers or Google Sheets',
          shareFile: exporter => exporter.shareReportCsv(reference),
        },
        createEbayFormat([card.id]),
      ]}
      onClose={onClose}>
      <AppText variant="secondary" color="onSurfaceVariant">
        Your notes and what you paid are left out.
      </AppText>
      {reportId === undefined && reports.length > 1 && (
        <View>
          <AppText variant="overline" color="onSurfaceVariant">
            Report to export
          </AppText>
          <ReportChoices
            reports={reports}
            selectedId={reference.reportId}
            onSelect={setSelectedReportId}
          />
        </View>
      )}
    </ExportDialog>
  );
}

/** A header button that shares one card, saved or not. */
export function ExportCardButton(props: ExportCardButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppIconButton
        icon="export-variant"
        label={props.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportCardDialog {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
