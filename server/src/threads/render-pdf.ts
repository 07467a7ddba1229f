export { renderPdf as default } from '../receipt-emails/render-pdf';
