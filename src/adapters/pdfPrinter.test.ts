import { generatePDF } from 'react-native-html-to-pdf';
import { createTestFileSystem } from '../../test/native/fileSystem';
import { setPlatform } from '../../test/native/platform';
import { PDF_PAGE_STYLE } from '../constants/pdfPage';
import { createPdfPrinter, PRINT_TIMEOUT_MS } from './pdfPrinter';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const HTML = '<p>LB1</p>';
const PENDING_PROMISE = new Promise(() => {});
let fileSystem;
let filePath;
let printer;

beforeEach(async () => {
  fileSystem = await createTestFileSystem();
  filePath = `${fileSystem.cacheDirectory}/output.pdf`;
  await fileSystem.writeFile(filePath, '%PDF-1.4', 'utf8');
  generatePDF.mockReset().mockResolvedValue({ filePath });
  printer = createPdfPrinter(fileSystem);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('returns the path that the library chose', async () => {
  expect(await printer.printHtml(HTML)).toBe(filePath);
});

it('prints on white A4 pages', async () => {
  await printer.printHtml(HTML);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
  );
});

it.each([
  ['android', { html: HTML + PDF_PAGE_STYLE }],
  ['ios', { html: HTML, paddingTop: 34, paddingLeft: 34, paddingRight: 34, paddingBottom: 48 }],
])('sets the margins as %s requires', async (os, expectedOptions) => {
  setPlatform(os);

  await printer.printHtml(HTML);

  expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});

it('starts no conversion while another is running', async () => {
  generatePDF.mockReturnValue(PENDING_PROMISE);

  printer.printHtml(HTML);
  printer.printHtml(HTML);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

describe('when a conversion never settles', () => {
  let printError;

  beforeEach(async () => {
    generatePDF.mockReturnValueOnce(PENDING_PROMISE);
    const errorPromise = printer.printHtml(HTML).catch(error => error);
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    printError = await errorPromise;
  });

  it('rejects after the timeout', () => {
    expect(printError.message).toContain('timed out');
  });

  it('prints the next document', async () => {
    expect(await printer.printHtml(HTML)).toBe(filePath);
  });
});

it('rejects when the library rejects', async () => {
  generatePDF.mockRejectedValue(new Error('Layout failed'));

  await expect(printer.printHtml(HTML)).rejects.toThrow('Layout failed');
});

it('rejects when the library wrote no file', async () => {
  await fileSystem.deletePath(filePath);

  await expect(printer.printHtml(HTML)).rejects.toThrow('missing or empty');
});

it('rejects when the file is empty', async () => {
  await fileSystem.writeFile(filePath, '', 'utf8');

  await expect(printer.printHtml(HTML)).rejects.toThrow('missing or empty');
});
