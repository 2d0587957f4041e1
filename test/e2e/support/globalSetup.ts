import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../../dev/web/previewServer';
import {setup as createTemplateDatabase} from '../../support/globalSetup';

/** Builds the preview and the template database once per run, and returns their teardown. */
export default async function setUpTestRun() {
  const previewDirectory = await mkdtemp(
    path.join(tmpdir(), 'mintgauge-preview-'),
  );
  await buildPreview(previewDirectory);
  process.env.TEST_PREVIEW_DIRECTORY = previewDirectory;
  const dropTemplateDatabase = await createTemplateDatabase();
  return async () => {
    await dropTemplateDatabase();
    await rm(previewDirectory, {recursive: true});
  };
}
