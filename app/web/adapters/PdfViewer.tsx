import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfViewerProps } from '../../src/ports/PdfViewer';
import { loadPdf } from './loadPdf';

export { prefetchPdfWorker } from './loadPdf';

const A4_ASPECT_RATIO = 210 / 297;
const MAX_FITTED_WIDTH = 900;
/** Bounds the memory of one zoomed page. */
const MAX_CANVAS_WIDTH = 2_400;

/** Draws a page at the canvas's displayed width, and returns its shape and its text. */
async function drawPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
) {
  const page = await pdf.getPage(pageNumber);
  signal.throwIfAborted();
  const pixelWidth = Math.min(canvas.clientWidth * window.devicePixelRatio, MAX_CANVAS_WIDTH);
  const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  const renderTask = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => renderTask.cancel());
  await renderTask.promise;
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return { aspectRatio: viewport.width / viewport.height, text };
}

function PdfPage({
  pdf,
  pageNumber,
  scale,
  onError,
}: Omit<PdfViewerProps, 'uri'> & { pdf: PDFDocumentProxy; pageNumber: number }) {
  const frameRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const [{ aspectRatio, text }, setDrawnPage] = useState({ aspectRatio: A4_ASPECT_RATIO, text: '' });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame) return undefined;
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(entries.at(-1)?.isIntersecting ?? false),
      { root: frame.parentElement, rootMargin: '100%' },
    );
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!canvasRef.current) return undefined;
    const controller = new AbortController();
    drawPage(pdf, pageNumber, canvasRef.current, controller.signal).then(setDrawnPage, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [pdf, pageNumber, scale, isNearViewport]);

  const width = `calc(min(100%, ${MAX_FITTED_WIDTH}px) * ${scale})`;
  return (
    <div
      ref={frameRef}
      style={{ position: 'relative', width, aspectRatio, margin: '0 auto 8px', background: 'white' }}
    >
      {isNearViewport && (
        <canvas
          ref={canvasRef}
          role="img"
          aria-label={`${pageNumber}. ${text}`}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      )}
    </div>
  );
}

export default function PdfViewer({ uri, scale, onError }: PdfViewerProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const loadingTask = loadPdf(uri);
    loadingTask.promise.then(setPdf, () => {
      if (!loadingTask.destroyed) reportError();
    });
    return () => void loadingTask.destroy();
  }, [uri]);

  return (
    <div tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} scale={scale} onError={onError} />
        ))}
    </div>
  );
}
