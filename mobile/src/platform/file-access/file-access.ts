export interface OutputFile {
  /** Includes the extension, from which iOS derives the file type. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Dimensions in points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfDocument {
  name: string;
  /** Must declare the margin in an `@page` rule, because only iOS applies `page.margin`. */
  html: string;
  page: PageLayout;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface FileAccess {
  /** Writes `file` to the cache and opens the share sheet. Resolves on cancellation too. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Prints `document` to a PDF in the cache and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** Accepts any file type. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the shared files and the copies of picked files. */
  clearCachedFiles: () => Promise<void>;
}
