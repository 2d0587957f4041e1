import {type AnalyzeResponse, cardSideSchema} from '@mintgauge/core';
import type {FileSystem} from '../../platform';
import {analyzeImages} from '../api/analysisApi';
import type {ApiClient} from '../api/ApiClient';
import {ApiError} from '../api/errors';
import {uploadImages} from '../api/imageApi';
import type {ChangeSet} from '../replica/changeStatements';
import type {SyncService} from '../SyncService';
import type {JobOutcome, JobPatch, PendingJob} from './PendingJob';

export interface JobRunContext {
  api: ApiClient;
  fileSystem: FileSystem;
  syncService: SyncService;
  saveProgress(patch: JobPatch): Promise<void>;
}

function getAnalysisChanges(response: AnalyzeResponse): ChangeSet {
  if (response.status !== 'ok') {
    return {};
  }
  const {card, report, entitlement} = response;
  return {cards: [card], reports: report ? [report] : [], entitlement};
}

async function uploadPhotos(
  job: PendingJob,
  context: JobRunContext,
): Promise<string[]> {
  await context.saveProgress({state: 'uploading', imageIds: null});
  const formData = new FormData();
  for (const [index, path] of job.localImagePaths.entries()) {
    await context.fileSystem.appendToFormData(
      formData,
      cardSideSchema.options[index],
      {path, mimeType: job.mimeTypes[index]},
    );
  }
  return uploadImages(context.api, formData);
}

async function analyzeUpload(
  job: PendingJob,
  imageIds: string[],
  {api, syncService, saveProgress}: JobRunContext,
): Promise<JobOutcome> {
  await saveProgress({state: 'analyzing', imageIds});
  const request = {kind: job.kind, imageIds, cardId: job.cardId ?? undefined};
  const response = await syncService.runMutation(
    () => analyzeImages(api, request, job.id),
    getAnalysisChanges,
  );
  if (response.status !== 'ok') {
    return response;
  }
  return {
    status: 'ok',
    cardId: response.card.id,
    reportId: response.report?.id ?? null,
    mismatchedSubjectName: response.mismatchedSubjectName,
  };
}

/** Makes one attempt at `job`. It reuses an earlier upload while the server still has it. */
export async function runJob(
  job: PendingJob,
  context: JobRunContext,
): Promise<JobOutcome> {
  if (job.imageIds !== null) {
    try {
      return await analyzeUpload(job, job.imageIds, context);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'image_not_found')) {
        throw error;
      }
    }
  }
  return analyzeUpload(job, await uploadPhotos(job, context), context);
}
