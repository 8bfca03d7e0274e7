import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

let worker;

/** pdf.js's loading task for a PDF. The page's content policy allows neither eval nor WebAssembly. */
export function openPdf(uri) {
  worker ??= new PDFWorker({ port: new Worker(new URL('./worker', window.location.href)) });
  return getDocument({ url: uri, worker, isEvalSupported: false, useWasm: false });
}
