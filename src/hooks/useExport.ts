import {systemClock} from '@mintgauge/core';
import {useMutation} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {useUserServices} from '../context/ServicesContext';
import {ReportExporter} from '../services/export/ReportExporter';
import type {Mutation} from './useReplica';

export interface ExportTask {
  shareFile(exporter: ReportExporter): Promise<void>;
}

/** Runs an export. It succeeds once the share sheet has closed. */
export function useExport<Task extends ExportTask>(): Mutation<Task> {
  const platform = usePlatform();
  const services = useUserServices();
  return useMutation({
    mutationFn: task =>
      task.shareFile(
        new ReportExporter({...platform, ...services, clock: systemClock}),
      ),
  });
}
