import { execFileSync } from 'node:child_process';

const POINTS_PER_INCH = 72;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const runPoppler = (program, args, pdfBytes) =>
  execFileSync(program, args.map(String), { input: pdfBytes, maxBuffer: MAX_OUTPUT_BYTES });

/** Does with Chromium what the phone's `pdf` service does with its web view. Returns the bytes. */
export const createPdfBytes = async (browser, { html, widthPoints, heightPoints }) => {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    await page.evaluate(() => document.fonts.ready);
    return await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
};

/** Returns the text of each page, with runs of whitespace collapsed. */
export const extractPageTexts = pdfBytes =>
  String(runPoppler('pdftotext', ['-raw', '-', '-'], pdfBytes))
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s+/g, ' '));

export const listPdfFonts = pdfBytes =>
  String(runPoppler('pdffonts', ['-'], pdfBytes)).match(/(?<=^[A-Z]{6}\+)\S+/gm);

/** Returns the first page as rows of dots. True is dark. */
export const renderPdfDots = (pdfBytes, dotsPerInch) => {
  const graymap = runPoppler(
    'pdftoppm',
    ['-gray', '-r', dotsPerInch, '-singlefile', '-'],
    pdfBytes
  );
  const [, width, height] = graymap.toString('latin1', 0, 20).split(/\s/).map(Number);
  const levels = graymap.subarray(-width * height);
  return Array.from({ length: height }, (_, y) =>
    Array.from(levels.subarray(y * width, (y + 1) * width), level => level < 128)
  );
};

/** Returns page `pageNumber`, counted from 1, as PNG bytes. */
export const renderPdfPage = (pdfBytes, pageNumber, dotsPerInch) =>
  runPoppler(
    'pdftoppm',
    ['-png', '-r', dotsPerInch, '-f', pageNumber, '-l', pageNumber, '-'],
    pdfBytes
  );
