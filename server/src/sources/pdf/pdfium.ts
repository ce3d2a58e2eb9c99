import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type Methods } from '@embedpdf/pdfium';
import { SourceRefusal } from '@whiteboard/sources';

/** A worker's heap limit does not cover WebAssembly memory, so PDFium gets its own. */
const MEMORY_LIMIT_BYTES = 400 * 2 ** 20;
const SCRATCH_BYTES = 512;
const PASSWORD_ERROR = 4;

/** PDFium's C functions, called directly: the package's wrappers cost more than most of the calls. */
type Exports = { [Name in keyof Methods]: (...args: number[]) => number } & {
  malloc(size: number): number;
  memory: WebAssembly.Memory;
};

export class PdfDocument {
  /** Where PDFium writes the results of a call. */
  readonly scratch: number;
  readonly pageCount: number;
  private view: DataView;
  private bytes: Uint8Array;

  constructor(
    readonly api: Exports,
    readonly handle: number,
  ) {
    this.scratch = api.malloc(SCRATCH_BYTES);
    this.pageCount = api.FPDF_GetPageCount(handle);
    this.view = new DataView(api.memory.buffer);
    this.bytes = new Uint8Array(api.memory.buffer);
  }

  /** Growing the memory empties the views of it. */
  private get memory(): DataView {
    if (this.bytes.length === 0) {
      this.view = new DataView(this.api.memory.buffer);
      this.bytes = new Uint8Array(this.api.memory.buffer);
    }
    return this.view;
  }

  float(index: number): number {
    return this.memory.getFloat32(this.scratch + 4 * index, true);
  }

  double(index: number): number {
    return this.memory.getFloat64(this.scratch + 8 * index, true);
  }

  pointer(): number {
    return this.memory.getUint32(this.scratch, true);
  }

  /** Reads the string that `write` puts in a buffer. `write` returns its size with the terminator. */
  string(encoding: 'latin1' | 'utf16le', write: (buffer: number, capacity: number) => number): string {
    const size = write(this.scratch, SCRATCH_BYTES);
    if (size <= 0 || size > SCRATCH_BYTES) return '';
    return Buffer.from(this.api.memory.buffer, this.scratch, size).toString(encoding).slice(0, -1);
  }

  /** Gives undefined for a page that cannot be loaded. */
  withPage<Result>(index: number, use: (page: number) => Result): Result | undefined {
    const page = this.api.FPDF_LoadPage(this.handle, index);
    if (!page) return undefined;
    try {
      return use(page);
    } finally {
      this.api.FPDF_ClosePage(page);
    }
  }
}

let compiled: Promise<WebAssembly.Module> | undefined;

export function compilePdfium(): Promise<WebAssembly.Module> {
  compiled ??= readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')).then((wasm) =>
    WebAssembly.compile(wasm),
  );
  return compiled;
}

async function startPdfium(): Promise<Exports> {
  const module = await compilePdfium();
  const library = await init({
    printErr: () => undefined,
    instantiateWasm(imports: WebAssembly.Imports, ready: (instance: WebAssembly.Instance) => void) {
      const resize = imports.env?.emscripten_resize_heap as (size: number) => boolean;
      const limited = (size: number): boolean => {
        if (size >>> 0 > MEMORY_LIMIT_BYTES) throw new SourceRefusal('tooComplex');
        return resize(size);
      };
      const instance = new WebAssembly.Instance(module, {
        ...imports,
        env: { ...imports.env, emscripten_resize_heap: limited },
      });
      ready(instance);
      return instance.exports;
    },
  });
  library.PDFiumExt_Init();
  return library.pdfium.wasmExports as unknown as Exports;
}

/** Each document gets an instance of its own, so no handle or damaged state outlives it. */
export async function openPdf(file: Uint8Array): Promise<PdfDocument> {
  const api = await startPdfium();
  const address = api.malloc(file.length);
  new Uint8Array(api.memory.buffer).set(file, address);
  const handle = api.FPDF_LoadMemDocument(address, file.length, 0);
  if (!handle) throw new SourceRefusal(api.FPDF_GetLastError() === PASSWORD_ERROR ? 'password' : 'damaged');
  return new PdfDocument(api, handle);
}
