import type {CenteringAdjustment, GradeReport} from '@mintgauge/core';
import {adjustCentering} from '../services/api/reportApi';
import {type Mutation, useServerMutation} from './useReplica';

export function useAdjustCentering(
  reportId: string,
): Mutation<CenteringAdjustment, GradeReport> {
  return useServerMutation(
    (api, adjustment) => adjustCentering(api, reportId, adjustment),
    report => ({reports: [report]}),
  );
}
