import {readFile} from 'node:fs/promises';
import type {AnalysisKind} from '@mintgauge/core';
import type {SampleCardId} from '../../dev/samples/sampleCards';
import {getSamplePhotoPath} from '../../dev/samples/samplePhotos';
import type {CardAnalyzer} from '../../server/src/analyzer/CardAnalyzer';
import {createDevReceipt} from '../support/accountRequests';
import {createCardTable, importFiles} from '../support/catalogFiles';
import {SIDE_GEOMETRY} from '../support/factories';
import type {TestServer} from '../support/startTestServer';
import type {TestClient, TestResponse} from '../support/TestClient';
import {uploadImportFile} from '../support/uploadImportFile';
import {FIXTURE_CREDENTIALS} from './releaseFixture';

const IMPORT_FILE = `Name,Category,Year,Set Name,Card #,Grade,Quantity,Folder,Purchase Price
Renata Valcourt,soccer,2021,Touchline,9,PSA 9,2,Slabs,45.50`;

function requireBody({status, body}: TestResponse) {
  if (status >= 300) {
    throw new Error(`Request answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Uses each feature that stores something, with fictional cards. It leaves the mail jobs pending. */
export async function populateAccount(
  server: TestServer,
  user: TestClient,
  realAnalyzer: CardAnalyzer,
) {
  const getBody = async (method: string, path: string, body?: object) =>
    requireBody(await user.sendRequest(method, path, body));

  /** Stores the real analyzer's identification and measurements with the fake's small images. */
  function scanSample(kind: AnalysisKind, sampleId: SampleCardId) {
    server.analyzer.enqueueOutcomes(
      async ({images}) => ({
        ...(await realAnalyzer.analyzeCard({
          kind,
          front: await readFile(getSamplePhotoPath(`${sampleId}-front`)),
          back: await readFile(getSamplePhotoPath(`${sampleId}-back`)),
        })),
        images,
      }),
      // The server's retry must not succeed with the fake's own card.
      new Error(`Sample ${sampleId} failed`),
    );
    return user.scanCard(kind).finally(() => server.analyzer.resetState());
  }

  await importFiles(server.pool, {
    'cards.csv': createCardTable(
      'hockey,Anders Thornby,1994,Blue Line,,Northgate,12,',
    ),
  });
  await getBody('POST', '/auth/link-email', FIXTURE_CREDENTIALS);
  await getBody('POST', '/entitlements/verify', createDevReceipt('basic'));
  const folder = await getBody('POST', '/folders', {name: 'Rookies'});

  const {card, report} = await scanSample('grade', 'hockey');
  await getBody('PATCH', `/cards/${card.id}`, {
    folderId: folder.id,
    savedAt: card.createdAt,
    notes: 'Zoë\'s trade; 100% "mint"\nカード',
    purchasePrice: 12.34,
  });
  const {centeringLines} = SIDE_GEOMETRY;
  await getBody('POST', `/reports/${report!.id}/adjustments`, {
    front: centeringLines,
    back: centeringLines,
  });
  const {comparables} = await getBody('GET', `/cards/${card.id}/price`);
  await getBody(
    'PUT',
    `/cards/${card.id}/price/exclusions/${comparables[0].id}`,
  );

  await scanSample('identify', 'fantasy');
  const discardedScan = await scanSample('identify', 'baseball');
  await getBody('DELETE', `/cards/${discardedScan.card.id}`);
  requireBody(await uploadImportFile(user, IMPORT_FILE));
  await server.runPendingJobs();

  await getBody('POST', '/auth/password-reset', {
    email: FIXTURE_CREDENTIALS.email,
  });
  await getBody('POST', '/support', {
    subject: 'Wrong year',
    message: 'My card is from 1994.',
  });
}
