import { z } from 'zod';
import { html, renderHtmlPage } from '../../http/html-page.ts';
import { defineRoute, type FileResponse } from '../../http/route.ts';
import { findCredentialByToken, type Credential } from './credentials.ts';

function renderVerificationPage(credential: Credential | undefined): FileResponse {
  if (!credential) {
    const body = html`<p>No certificate matches this code. Contact the institute to check it.</p>`;
    return { ...renderHtmlPage('Certificate not found', body), status: 404 };
  }
  return renderHtmlPage(
    'Certificate verified',
    html`<dl>
      <dt>Holder</dt>
      <dd>${credential.holderName}</dd>
      <dt>Awarded for</dt>
      <dd>${credential.title}</dd>
      <dt>Dates</dt>
      <dd>${credential.period}</dd>
      <dt>Certificate number</dt>
      <dd>${credential.number}</dd>
    </dl>`,
  );
}

export const credentialRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/verify/{token}',
      operationId: 'getVerificationPage',
      access: 'public',
      params: z.object({ token: z.string() }),
      produces: ['text/html'],
    },
    async ({ context, params }) =>
      renderVerificationPage(await findCredentialByToken(context, params.token)),
  ),
];
