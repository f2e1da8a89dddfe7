import { Worker } from 'node:worker_threads';
import type { Report, Task } from './messages';
import { Ocr } from './ocr';
import { readImage } from './read-image';
import { readOldOffice, readZippedOffice } from './read-office';
import { readPdf } from './read-pdf';

/**
 * Ends this process when it takes too much memory, or when the server is gone. It is a thread, since a file can keep
 * the main one busy. Node's own limit would not count pictures and WebAssembly.
 */
const WATCHDOG = `
  const { limit, parent } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > limit || process.ppid !== parent) process.kill(process.pid, 'SIGKILL');
  }, 50);`;

const { path, format, pass, scratch, memoryBytes }: Task = JSON.parse(process.argv[2]!);
const report: Report = (finding) => new Promise((resolve) => process.send!(finding, () => resolve()));

process.once('disconnect', () => process.exit());
await report({ started: true });
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: { limit: memoryBytes, parent: process.ppid } });
const ocr = new Ocr(scratch);
const readers = {
  image: () => readImage(path, ocr, report),
  pdf: () => readPdf(path, pass === 'ocr' ? ocr : undefined, report),
  zip: () => readZippedOffice(path, report),
  oldOffice: () => readOldOffice(path, report),
};
await readers[format]();
process.exit();
