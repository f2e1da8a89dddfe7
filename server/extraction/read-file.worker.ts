import { Worker } from 'node:worker_threads';
import type { Report, Task } from './messages';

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

/** Loads only the libraries of this file's format, which takes longer than reading most files. */
async function loadReader(): Promise<() => Promise<void>> {
  if (format === 'zip' || format === 'oldOffice') {
    const { readOldOffice, readZippedOffice } = await import('./read-office');
    return () => (format === 'zip' ? readZippedOffice(path, report) : readOldOffice(path, report));
  }
  const { Ocr } = await import('./ocr');
  const ocr = new Ocr(scratch);
  if (format === 'image') {
    const { readImage } = await import('./read-image');
    return () => readImage(path, ocr, report);
  }
  const { readPdf } = await import('./read-pdf');
  return () => readPdf(path, pass === 'ocr' ? ocr : undefined, report);
}

process.once('disconnect', () => process.exit());
const read = await loadReader();
await report({ started: true });
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: { limit: memoryBytes, parent: process.ppid } });
await read();
process.exit();
