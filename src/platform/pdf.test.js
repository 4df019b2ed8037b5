import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';

import { pdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { mv: jest.fn() },
}));

const DOCUMENT = { html: '<p>Bill</p>', fileName: 'NM-A1-7', widthPoints: 595, heightPoints: 842 };

beforeEach(() => generatePDF.mockReset().mockResolvedValue({ filePath: '/tmp/PDF_123.pdf' }));

test('renders the HTML at the given page size', async () => {
  await pdf.createPdf(DOCUMENT);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Bill</p>', width: 595, height: 842 })
  );
});

test.each(['NM-A1-7', 'NM-A1-7.pdf'])('gives fileName %s one extension', async fileName => {
  await expect(pdf.createPdf({ ...DOCUMENT, fileName })).resolves.toBe('file:///cache/NM-A1-7.pdf');
  expect(FileSystem.mv).toHaveBeenLastCalledWith('/tmp/PDF_123.pdf', '/cache/NM-A1-7.pdf');
});

test('runs one conversion at a time', async () => {
  const events = [];
  generatePDF.mockImplementation(async () => {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
    return { filePath: '/tmp/PDF_123.pdf' };
  });
  await Promise.all([pdf.createPdf(DOCUMENT), pdf.createPdf(DOCUMENT)]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('converts again after a failed conversion', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF conversion timed out'));
  await expect(pdf.createPdf(DOCUMENT)).rejects.toThrow('timed out');
  await expect(pdf.createPdf(DOCUMENT)).resolves.toBe('file:///cache/NM-A1-7.pdf');
});
