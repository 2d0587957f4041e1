import {
  type CenteringAdjustment,
  type GradeReport,
  gradeReportSchema,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export function adjustCentering(
  api: ApiClient,
  reportId: string,
  adjustment: CenteringAdjustment,
): Promise<GradeReport> {
  return api.request({
    method: 'POST',
    path: `/reports/${reportId}/adjustments`,
    body: adjustment,
    schema: gradeReportSchema,
  });
}
