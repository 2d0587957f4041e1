import type {GradeReport} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {CenteringSection} from './CenteringSection';
import {CornersSection} from './CornersSection';
import {DefectsSection} from './DefectsSection';
import {GradeOverview} from './GradeOverview';

/** A whole condition report, as consecutive blocks of a `Screen`. */
export function ReportView({report}: {report: GradeReport}): ReactElement {
  return (
    <>
      <GradeOverview report={report} />
      <CenteringSection report={report} />
      <CornersSection report={report} />
      <DefectsSection key={report.id} report={report} />
    </>
  );
}
