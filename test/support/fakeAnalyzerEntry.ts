// The production server with a fake analyzer and sandbox receipts, for tests that need it in its own process.
import {systemClock} from '@mintgauge/core';
import {createDevReceiptVerifier} from '../../dev/server/createDevReceiptVerifier';
import {runUntilShutdown} from '../../server/src/runUntilShutdown';
import {parseSettings} from '../../server/src/settings/settings';
import {startServer} from '../../server/src/startServer';
import {FakeAnalyzer} from '../fakes/FakeAnalyzer';

runUntilShutdown(() =>
  startServer(parseSettings(process.env), {
    analyzer: new FakeAnalyzer(),
    receiptVerifier: createDevReceiptVerifier(systemClock),
  }),
);
