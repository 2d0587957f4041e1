import type {GradeReport} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatDate, formatTime} from '../../utils/formatters';
import {GradeBadge, RadioRow, Section} from '../shared';
import {OWNER_ADJUSTED_LABEL} from './reportConstants';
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
          <View role="radiogroup" aria-label="Reports">
            {reports.map(report => (
              <RadioRow
                key={report.id}
                title={formatDate(report.createdAt)}
                subtitle={
                  formatTime(report.createdAt) +
                  (report.isOwnerAdjusted ? ` · ${OWNER_ADJUSTED_LABEL}` : '')
                }
                accessory={<GradeBadge grade={report.overall} />}
                isSelected={report === selectedReport}
                onSelect={() => setSelectedReportId(report.id)}
              />
            ))}
          </View>
        </Section>
      )}
      <ReportView report={selectedReport} />
    </>
  );
}
