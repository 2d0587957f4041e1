import type {
  GradeMeasurements,
  GradeReport,
  GradeSummary,
} from '@mintgauge/core';
import type {ImageUrlSigner} from '../images/signedUrls';

export interface ReportRow {
  id: string;
  user_id: string;
  card_id: string;
  measurements: GradeMeasurements;
  summary: GradeSummary;
  measured_report_id: string | null;
  front_image_id: string;
  back_image_id: string;
  thumbnail_image_id: string;
  created_at: Date;
}

export function mapReportRow(
  row: ReportRow,
  signImageUrl: ImageUrlSigner,
): GradeReport {
  return {
    id: row.id,
    cardId: row.card_id,
    createdAt: row.created_at.toISOString(),
    ...row.measurements,
    ...row.summary,
    isOwnerAdjusted: row.measured_report_id !== null,
    frontImageId: row.front_image_id,
    backImageId: row.back_image_id,
    frontImageUrl: signImageUrl(row.front_image_id).url,
    backImageUrl: signImageUrl(row.back_image_id).url,
  };
}
