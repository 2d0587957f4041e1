import {Console} from 'node:console';
import {analyzeSide, loadAllModels} from '@mintgauge/vision';
import sharp from 'sharp';
import workerpool from 'workerpool';

// Each core has its own worker, and no image is processed twice.
sharp.concurrency(1);
sharp.cache(false);

// libheif prints its errors with console.log, and standard output carries only JSON lines.
globalThis.console = new Console(process.stderr);

// Ctrl-C signals the whole process group; the server ends its workers after their current analyses.
process.on('SIGINT', () => undefined);

await loadAllModels();

workerpool.worker({
  analyzeSide,
  getResourceUsage: () => ({...process.resourceUsage(), pid: process.pid}),
});
