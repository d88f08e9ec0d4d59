import { type Language } from '@sfr/messages';

import { type Html, html } from './html';

const STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  body {
    margin: 0;
    color: #13293d;
    font:
      10pt/1.4 system-ui,
      sans-serif;
  }
  h1 {
    margin: 0;
    color: #18435a;
    font-size: 16pt;
  }
  h2 {
    margin: 14pt 0 0;
    font-size: 12pt;
  }
  p {
    margin: 2pt 0;
  }
  section + section {
    break-before: page;
  }
  table {
    width: 100%;
    margin-top: 10pt;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 5pt;
    border-bottom: 0.5pt solid #d8d8d8;
    text-align: left;
    vertical-align: top;
  }
  td,
  h1,
  p {
    overflow-wrap: anywhere;
  }
  th {
    border-bottom: 1pt solid #18435a;
  }
  .figure {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  td.figure,
  .day {
    white-space: nowrap;
  }
  .total td {
    border-top: 1pt solid #18435a;
    border-bottom: 0;
    font-weight: bold;
  }
  .muted {
    color: #4f6272;
  }
  .danger {
    color: #b71c1c;
  }
</style>`;

/** A whole document for paper. The body can use the classes `figure`, `day`, `total` (a row), `muted` and `danger`. */
export const printPage = (title: string, body: Html, language: Language = 'en'): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
