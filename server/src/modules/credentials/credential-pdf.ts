import QRCode from 'qrcode';
import { formatDate, toDate } from '../../formats/calendar.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_COLORS, PDF_MEDIA_TYPE, renderPdf, type PdfDocument } from '../../pdf/document.ts';
import type { Credential } from './credentials.ts';

const PANEL_WIDTH = 220;
const BODY_LEFT = PANEL_WIDTH + 56;
const QR_CODE_SIZE = 124;
const TWO_LINES_IN_EMS = 2.6;

export async function renderCredentialPdf(
  credential: Credential,
  publicUrl: string,
): Promise<FileResponse> {
  const verificationUrl = `${publicUrl}/verify/${credential.verificationToken}`;
  const qrCode = await QRCode.toBuffer(verificationUrl, { margin: 3, scale: 6 });
  const content = await renderPdf(
    { title: credential.heading, layout: 'landscape' },
    (document) => {
      drawSidePanel(document, credential, qrCode);
      drawBody(document, credential);
    },
  );
  return { contentType: PDF_MEDIA_TYPE, fileName: `${credential.number}.pdf`, content };
}

function drawSidePanel(document: PdfDocument, credential: Credential, qrCode: Buffer): void {
  const { height } = document.page;
  const textOptions = { width: PANEL_WIDTH - 64 };
  document.rect(0, 0, PANEL_WIDTH, height).fill(PDF_COLORS.navy);
  document.rect(PANEL_WIDTH, 0, 6, height).fill(PDF_COLORS.gold);
  document.font('bold').fontSize(18).fillColor(PDF_COLORS.white);
  document.text(credential.instituteName, 40, 64, textOptions);
  document.image(qrCode, 40, height - 96 - QR_CODE_SIZE, { width: QR_CODE_SIZE });
  document.font('regular').fontSize(10).fillColor(PDF_COLORS.paleBlue);
  document.text('Scan to verify', 40, height - 84, textOptions);
}

function drawBody(document: PdfDocument, credential: Credential): void {
  const width = document.page.width - BODY_LEFT - 48;

  // Long text shrinks to two lines' height, so that the certificate stays on one page.
  function drawLine(text: string, font: 'regular' | 'bold', maxSize: number): void {
    let size = maxSize;
    document.font(font).fillColor(font === 'bold' ? PDF_COLORS.navy : PDF_COLORS.textSecondary);
    while (document.fontSize(size).heightOfString(text, { width }) > maxSize * TWO_LINES_IN_EMS) {
      size -= 1;
    }
    document.text(text, { width, paragraphGap: 12 });
  }

  document.font('bold').fontSize(14).fillColor(PDF_COLORS.navy);
  document.text(credential.heading.toUpperCase(), BODY_LEFT, 68, { characterSpacing: 2 });
  document.y = 150;
  drawLine('This certifies that', 'regular', 14);
  drawLine(credential.holderName, 'bold', credential.holderName.length > 50 ? 22 : 32);
  drawLine(credential.statement, 'regular', 14);
  drawLine(credential.title, 'bold', 20);
  drawLine(credential.period, 'regular', 14);

  const footerTop = document.page.height - 96;
  document.rect(BODY_LEFT, footerTop, width, 1).fill(PDF_COLORS.border);
  document.y = footerTop + 12;
  const issueDate = formatDate(toDate(credential.issuedAt));
  drawLine(`Certificate no. ${credential.number}  ·  Issued ${issueDate}`, 'regular', 10);
}
