import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn());

function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView path="/cache/LB 1.pdf" {...callbacks} />);
  const [nativeProps] = Pdf.mock.lastCall;
  return { nativeProps, ...callbacks };
}

it('opens the file through an encoded URI', () => {
  const { nativeProps } = renderPdfView();

  expect(nativeProps.source).toEqual({ uri: 'file:///cache/LB%201.pdf' });
});

it('reports the first page after loading', () => {
  const { nativeProps, onPageChange } = renderPdfView();

  nativeProps.onLoadComplete(6, '/cache/LB 1.pdf');

  expect(onPageChange).toHaveBeenCalledWith(1, 6);
});

it('reports a page change', () => {
  const { nativeProps, onPageChange } = renderPdfView();

  nativeProps.onPageChanged(2, 6);

  expect(onPageChange).toHaveBeenCalledWith(2, 6);
});

it('reports a file that cannot be opened', () => {
  const { nativeProps, onError } = renderPdfView();

  nativeProps.onError(new Error('Password required or incorrect password.'));

  expect(onError).toHaveBeenCalledWith();
});
