import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONT_FILES } from './fonts.ts';

export const PDF_MEDIA_TYPE = 'application/pdf';

export const PDF_COLORS = {
  navy: '#000A23',
  gold: '#FDC425',
  white: '#FFFFFF',
  paleBlue: '#AEC6FE',
  text: '#1A1B1F',
  textSecondary: '#44474F',
  border: '#C4C6D0',
  muted: '#EFEDF2',
  error: '#BA1A1A',
};

export type PdfDocument = PDFKit.PDFDocument;

/** Renders an A4 document in which `draw` can use the fonts `regular` and `bold`. */
export function renderPdf(
  options: { title: string; layout?: 'portrait' | 'landscape' },
  draw: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    layout: options.layout,
    margin: 48,
    lang: 'en-IN',
    info: { Title: options.title },
  });
  document.registerFont('regular', FONT_FILES.regular).registerFont('bold', FONT_FILES.bold);
  draw(document.font('regular'));
  document.end();
  return buffer(document);
}
