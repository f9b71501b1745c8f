// The legacy build also runs in the older browsers of low-cost phones.
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// oxlint-disable-next-line import/default -- Vite's `?url` suffix provides the default export.
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const WASM_URLS_BY_FILE_NAME: Record<string, string> = {
  'jbig2.wasm': jbig2Url,
  'openjpeg.wasm': openJpegUrl,
};

/** Gives pdf.js the decoders of scanned pages, whose built file names carry a content hash. */
class BundledWasmFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = WASM_URLS_BY_FILE_NAME[filename];
    if (!url) throw new Error(`WebAssembly module "${filename}" is not bundled`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

export function loadPdf(uri: string): PDFDocumentLoadingTask {
  return getDocument({
    url: uri,
    WasmFactory: BundledWasmFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
  });
}

/** Requests the worker's script and the decoders, which the service worker then keeps for offline use. */
export async function prefetchPdfWorker(): Promise<void> {
  for (const url of [workerUrl, ...Object.values(WASM_URLS_BY_FILE_NAME)]) await (await fetch(url)).blob();
}
