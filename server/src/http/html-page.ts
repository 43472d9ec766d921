import escapeHtml from 'escape-html';
import type { FileResponse } from './route.ts';

const STYLES = `
  body { margin: 0; background: #faf9fd; color: #1a1b1f; font: 16px/1.5 system-ui, sans-serif }
  header { background: #000a23; color: #fff; border-bottom: 4px solid #fdc425 }
  h1, main { max-width: 28rem; margin: 0 auto; padding: 24px 20px }
  h1 { font-size: 24px }
  dt { color: #44474f; font-size: 12px; font-weight: 700; letter-spacing: 1.2px; text-transform: uppercase }
  dd { margin: 0 0 20px; font-size: 18px; font-weight: 600; overflow-wrap: anywhere }
  .button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 16px;
    border: 0; background: #fdc425; color: #251a00; font: inherit; font-weight: 700;
    text-align: center; text-decoration: none }
  .secondary { background: none; border: 2px solid #000a23 }`;

interface Markup {
  markup: string;
}

/** A template tag that escapes every interpolated value. */
export function html(literals: TemplateStringsArray, ...values: string[]): Markup {
  return { markup: String.raw({ raw: literals }, ...values.map(escapeHtml)) };
}

export function renderHtmlPage(title: string, body: Markup): FileResponse {
  const content = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
<header><h1>${escapeHtml(title)}</h1></header>
<main>${body.markup}</main>
</html>`;
  return { contentType: 'text/html', content };
}
