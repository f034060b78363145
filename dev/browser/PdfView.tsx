import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { PdfViewProps } from '../../src/types/platform';
import { getFileUri } from './serverClient';

GlobalWorkerOptions.workerSrc = workerUrl;

const FIT_SCALE = 'page-width';
const ZOOM_FACTOR = 2.5;

/** A double click stands in for the pinch gesture. */
function toggleZoom(viewer: PDFViewer): void {
  const isZoomed = viewer.currentScaleValue !== FIT_SCALE;
  viewer.currentScaleValue = isZoomed ? FIT_SCALE : String(viewer.currentScale * ZOOM_FACTOR);
}

export function PdfView({ path, onPageChange, onError }: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const handlePageChange = useEffectEvent(onPageChange);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const loadingTask = getDocument({ url: getFileUri(path) });

    async function showDocument(): Promise<void> {
      const pdf = await loadingTask.promise;
      // The viewer module reads a global that the main pdf.js module defines when it loads.
      const { EventBus, PDFViewer } = await import('pdfjs-dist/legacy/web/pdf_viewer.mjs');
      const eventBus = new EventBus();
      const viewer = new PDFViewer({
        container,
        eventBus,
        removePageBorders: true,
        annotationMode: AnnotationMode.ENABLE,
      });
      eventBus.on('pagesinit', () => {
        viewer.currentScaleValue = FIT_SCALE;
        handlePageChange(1, pdf.numPages);
      });
      eventBus.on('pagechanging', () => handlePageChange(viewer.currentPageNumber, pdf.numPages));
      container.ondblclick = () => toggleZoom(viewer);
      viewer.setDocument(pdf);
    }

    showDocument().catch(() => !loadingTask.destroyed && handleError());
    return () => void loadingTask.destroy();
  }, [path]);

  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
        <div className="pdfViewer" />
      </div>
    </div>
  );
}
