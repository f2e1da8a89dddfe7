/** The build fills this in with the source of pdf.js's worker. */
declare const PDF_WORKER: string;

export const worker = new Worker(URL.createObjectURL(new Blob([PDF_WORKER], { type: 'text/javascript' })));
