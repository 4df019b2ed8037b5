import { documentColors as colors } from '../../theme/documentColors';
import { html, quoteCssString, renderStyleElement } from './markup';

/**
 * @typedef {{widthPoints: number, heightPoints: number, marginPoints: number,
 *   fontSizePoints: number, isRoll?: boolean}} Paper
 */

/**
 * The argument of the `pdf` service.
 *
 * @typedef {{html: string, fileName: string, widthPoints: number, heightPoints: number}}
 *   PrintableDocument
 */

export const A4 = { widthPoints: 595, heightPoints: 842, marginPoints: 36, fontSizePoints: 10 };
export const A5 = { widthPoints: 420, heightPoints: 595, marginPoints: 28, fontSizePoints: 9 };

export const toLandscape = paper => ({
  ...paper,
  widthPoints: paper.heightPoints,
  heightPoints: paper.widthPoints,
});

/** The widest template needs 860 px. Below that, a sheet reflows for reading on a phone. */
export const NARROW_SCREEN = '@media screen and (max-width: 859px)';

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${colors.ink}; font-family: var(--body-font); line-height: 1.35;
    font-variant-numeric: lining-nums tabular-nums; overflow-wrap: anywhere; }
  h1, h2, .heading { font-family: var(--heading-font); font-weight: 700; line-height: 1.25; }
  h1 { font-size: 1.5em; }
  h2 { font-size: 1.15em; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  th, td { text-align: left; vertical-align: top; }
  th { overflow-wrap: normal; }
  tr, .unbroken { break-inside: avoid; }
  .numeric { text-align: right; white-space: nowrap; }
  .centered { text-align: center; }
  .field { display: inline-block; }
  .muted { color: ${colors.mutedInk}; font-size: 0.88em; }
  .row { display: flex; justify-content: space-between; gap: 1em; }
  .fill { flex: 1; min-width: 0; }
  .logo { flex: none; max-width: 7em; max-height: 4.2em; object-fit: contain; }
  .signature { padding-top: 2.4em; text-align: right; }
  .upi { display: flex; align-items: center; gap: 0.6em; }
  .upi svg { flex: none; width: 8em; height: 8em; }
`;

const createMediaStyles = (paper, footerLabel) => `
  @page { size: ${paper.widthPoints}pt ${paper.heightPoints}pt; margin: ${paper.marginPoints}pt; }
  ${
    paper.isRoll
      ? ''
      : `@page { @bottom-right {
          content: ${quoteCssString(`${footerLabel} · Page `)} counter(page) " of " counter(pages);
          color: ${colors.mutedInk}; font: 7pt var(--body-font); font-variant-numeric: lining-nums; } }`
  }
  @media print { body { padding: 0 1px; font-size: calc(${paper.fontSizePoints}pt * var(--font-scale)); } }
  @media screen {
    body { padding: 16px; background: ${colors.backdrop}; font-size: max(13px, 13.5px * var(--font-scale)); }
    .muted { font-size: max(12px, 0.88em); }
    .sheet { position: relative; overflow-x: auto; margin: 0 auto; padding: 16px;
      max-width: ${Math.round(paper.widthPoints * (paper.isRoll ? 1.7 : 1.5))}px;
      background: ${colors.paper}; border: 1px solid ${colors.rule}; border-radius: 6px; }
  }
`;

const MAX_FILE_NAME_LENGTH = 60;

// Keeps path separators and URL syntax out of the file's URI.
const toFileName = title =>
  title.replace(/[^\w\u0900-\u0d7f-]+/g, '-').slice(0, MAX_FILE_NAME_LENGTH);

/**
 * Returns a complete HTML document that suits both a screen and `paper`.
 *
 * @param {{title: string, paper: Paper, styleSheets: string[], body: object}} page `body` is the
 *   result of an `html` template. `title` labels each page and names the file.
 * @returns {PrintableDocument}
 */
export const renderPage = ({ title, paper, styleSheets, body }) => ({
  fileName: toFileName(title),
  widthPoints: paper.widthPoints,
  heightPoints: paper.heightPoints,
  html: String(
    html`<!DOCTYPE html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta http-equiv="Content-Security-Policy" content="script-src 'none'; img-src data:" />
          <title>${title}</title>
          ${[BASE_STYLES, createMediaStyles(paper, title), ...styleSheets].map(renderStyleElement)}
        </head>
        <body>
          <main class="sheet">${body}</main>
        </body>
      </html>`
  ),
});
