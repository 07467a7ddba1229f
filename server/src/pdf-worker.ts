/** The entry point of the worker thread that `createPdfRenderer` starts. */
export { renderPdf as default } from './pdf/render-pdf';
