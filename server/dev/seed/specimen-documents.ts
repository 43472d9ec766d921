import sharp from 'sharp';
import { formatDate } from '../../src/formats/calendar.ts';
import { html } from '../../src/http/html-page.ts';
import type { User } from '../../src/modules/users/users.ts';
import { PDF_MEDIA_TYPE, renderPdf } from '../../src/pdf/document.ts';

interface Specimen {
  content: Buffer;
  mediaType: string;
}

export async function renderSpecimenImage(
  title: string,
  { fullName, dob }: User,
): Promise<Specimen> {
  const { markup } = html`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="840">
    <rect width="1200" height="840" fill="#f1ead8" />
    <rect x="60" y="200" width="320" height="420" fill="#c9d3e0" />
    <circle cx="220" cy="360" r="80" fill="#6b7a90" />
    <path d="M90 620a130 150 0 0 1 260 0z" fill="#6b7a90" />
    <g font-family="sans-serif" font-size="48" fill="#1c2a44">
      <text x="60" y="120" font-weight="bold">${title}</text>
      <text x="440" y="250" font-size="30">Name</text>
      <text x="440" y="310">${fullName}</text>
      <text x="440" y="420" font-size="30">Date of birth</text>
      <text x="440" y="480">${dob ? formatDate(dob) : ''}</text>
      <text x="60" y="760" letter-spacing="24">SPECIMEN</text>
    </g>
  </svg>`;
  return { content: await sharp(Buffer.from(markup)).jpeg().toBuffer(), mediaType: 'image/jpeg' };
}

export async function renderSpecimenPdf(title: string, { fullName }: User): Promise<Specimen> {
  const content = await renderPdf({ title }, (document) => {
    document.font('bold').fontSize(28).text(title, { paragraphGap: 24 });
    document.font('regular').fontSize(18).text(`Specimen issued to ${fullName}.`);
  });
  return { content, mediaType: PDF_MEDIA_TYPE };
}
