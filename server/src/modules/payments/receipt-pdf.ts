import type { Selectable } from 'kysely';
import type { Receipts } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { formatDate, formatInstant, toDate } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_COLORS, PDF_MEDIA_TYPE, renderPdf, type PdfDocument } from '../../pdf/document.ts';
import { METHOD_LABELS } from './method-labels.ts';
import type { Payment } from './payments.ts';

const LEFT = 48;
const WIDTH = 499;
const LABEL_WIDTH = 150;

type Receipt = Selectable<Receipts>;

export async function renderReceiptPdf(
  scope: DatabaseScope,
  payment: Payment,
): Promise<FileResponse> {
  const receipt = await scope.database
    .selectFrom('receipts')
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'receipts.paymentId')
    .selectAll('receipts')
    .select('voidedAt')
    .where('receipts.paymentId', '=', payment.id)
    .executeTakeFirstOrThrow(() => new NotFoundError('Receipt'));
  const content = await renderPdf({ title: `Receipt ${receipt.receiptNo}` }, (document) => {
    drawLetterhead(document, receipt);
    drawAmount(document, receipt, payment.amount);
    drawDetails(document, listDetails(receipt, payment));
    document.font('regular').fontSize(9).fillColor(PDF_COLORS.textSecondary);
    document.text(
      'This is a payment receipt, not a tax invoice. It needs no signature.',
      LEFT,
      776,
    );
    if (receipt.voidedAt) {
      drawVoidStamp(document);
    }
  });
  return { contentType: PDF_MEDIA_TYPE, fileName: `${receipt.receiptNo}.pdf`, content };
}

function listDetails(receipt: Receipt, payment: Payment): [string, string | null][] {
  return [
    ['Received from', receipt.payerName ?? 'Name removed on request'],
    ['For', payment.description],
    ['Paid on', payment.paidAt && formatInstant(payment.paidAt)],
    ['Method', METHOD_LABELS[payment.method]],
    ['Reference', payment.gatewayRef ?? payment.reference],
    ['Balance to pay', receipt.balanceAfter === null ? null : formatRupees(receipt.balanceAfter)],
  ];
}

function drawVoidStamp(document: PdfDocument): void {
  document.rotate(-25, { origin: [document.page.width / 2, 380] });
  document.font('bold').fontSize(140).fillColor(PDF_COLORS.error, 0.4);
  document.text('VOID', LEFT, 290, { width: WIDTH, align: 'center' });
}

function drawLetterhead(document: PdfDocument, receipt: Receipt): void {
  const gstinLine = receipt.instituteGstin && `GSTIN ${receipt.instituteGstin}`;
  const address = [receipt.instituteAddress, gstinLine].filter(Boolean).join('\n');
  const nameHeight = document.font('bold').fontSize(22).heightOfString(receipt.instituteName);
  const addressHeight = document.font('regular').fontSize(10).heightOfString(address);
  const height = nameHeight + addressHeight + 84;

  document.rect(0, 0, document.page.width, height).fill(PDF_COLORS.navy);
  document.rect(0, height, document.page.width, 5).fill(PDF_COLORS.gold);
  document.font('bold').fontSize(22).fillColor(PDF_COLORS.white);
  document.text(receipt.instituteName, LEFT, 44, { paragraphGap: 6 });
  document.font('regular').fontSize(10).fillColor(PDF_COLORS.paleBlue).text(address);
  document.y = height + 40;
}

function drawAmount(document: PdfDocument, receipt: Receipt, amount: number): void {
  const top = document.y;
  const rightAligned = { width: WIDTH - 48, align: 'right' } as const;
  document.rect(LEFT, top, WIDTH, 100).fill(PDF_COLORS.muted);
  document.font('regular').fontSize(11).fillColor(PDF_COLORS.textSecondary);
  document.text('Payment receipt', LEFT + 24, top + 20);
  document.text('Amount received', LEFT + 24, top + 20, rightAligned);
  document.text(formatDate(toDate(receipt.issuedAt)), LEFT + 24, top + 66);
  document.font('bold').fontSize(18).fillColor(PDF_COLORS.navy);
  document.text(receipt.receiptNo, LEFT + 24, top + 39);
  document.fontSize(30).text(formatRupees(amount), LEFT + 24, top + 40, rightAligned);
  document.y = top + 116;
}

function drawDetails(document: PdfDocument, details: [string, string | null][]): void {
  for (const [label, value] of details) {
    if (value === null) {
      continue;
    }
    const top = document.y + 14;
    document
      .font('regular')
      .fontSize(12)
      .fillColor(PDF_COLORS.textSecondary)
      .text(label, LEFT, top);
    document.fillColor(PDF_COLORS.text).text(value, LEFT + LABEL_WIDTH, top);
    document.y += 14;
    document.rect(LEFT, document.y, WIDTH, 0.5).fill(PDF_COLORS.border);
  }
}
