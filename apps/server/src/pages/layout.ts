import type { FastifyReply } from 'fastify';

import { html, type Html } from './html.ts';

export interface Page {
  title: string;
  content: Html;
  statusCode?: number;
}

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  // The deletion forms carry an e-mail address and a code.
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function renderDocument({ title, content }: Page): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Creator Planner</title>
        <link rel="stylesheet" href="/assets/page.css" />
      </head>
      <body>
        <header>Creator <mark>Planner</mark></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy policy</a>
          <a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .code(page.statusCode ?? 200)
    .headers(PAGE_HEADERS)
    .send(renderDocument(page).markup);
}
