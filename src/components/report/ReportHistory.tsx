import type {GradeReport} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {Section} from '../shared';
import {ReportChoices} from './ReportChoices';
import {ReportView} from './ReportView';

interface ReportHistoryProps {
  /** Newest first; at least one. */
  reports: readonly GradeReport[];
}

/** Lists a card's reports, and shows the selected one in full. */
export function ReportHistory({reports}: ReportHistoryProps): ReactElement {
  const [selectedReportId, setSelectedReportId] = useState<string | null>(null);
  const selectedReport =
    reports.find(({id}) => id === selectedReportId) ?? reports[0];
  return (
    <>
      {reports.length > 1 && (
        <Section title={`Reports (${reports.length})`}>
          <ReportChoices
            reports={reports}
            selectedId={selectedReport.id}
            onSelect={setSelectedReportId}
          />
        </Section>
      )}
      <ReportView report={selectedReport} />
    </>
  );
}
