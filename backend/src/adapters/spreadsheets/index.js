import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const MAX_HEAP_MB = 1500;

/**
 * Reads a CSV or xlsx file in a thread of its own, so that no file can stall or exhaust the server. Gives `{ rows }`
 * of text cells from the sheet that best fits `headings`, or `{ fault, row }`.
 */
export async function readSpreadsheet(bytes, { encoding, headings }) {
  const worker = new Worker(new URL('worker.js', import.meta.url), {
    workerData: { bytes, encoding, headings },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  try {
    return (await once(worker, 'message'))[0];
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { fault: 'tooLarge' };
    throw error;
  }
}
