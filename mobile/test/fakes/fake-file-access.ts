import type {
  FileAccess,
  OutputFile,
  PdfDocument,
  PickedFile,
} from '../../src/platform/file-access/file-access';

interface FileToPick {
  name: string;
  content: string | Uint8Array;
  /** Overrides the size of `content`, to test a size limit without a large buffer. */
  sizeBytes?: number;
}

export interface FakeFileAccess extends FileAccess {
  /** Emptied by `clearCachedFiles`, as is `sharedPdfs`. */
  sharedFiles: OutputFile[];
  sharedPdfs: PdfDocument[];
  /** Sets the result of `pickFile`. Null, the initial value, is a cancellation. */
  setPickedFile: (file: FileToPick | null) => void;
}

function toPickedFile({ name, content, sizeBytes }: FileToPick): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: sizeBytes ?? bytes.length,
    readBytes: async () => bytes,
    readText: async () => new TextDecoder().decode(bytes),
  };
}

export function createFakeFileAccess(): FakeFileAccess {
  const sharedFiles: OutputFile[] = [];
  const sharedPdfs: PdfDocument[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    sharedPdfs,
    setPickedFile: (file) => {
      pickedFile = file === null ? null : toPickedFile(file);
    },
    shareFile: async (file) => {
      sharedFiles.push(file);
    },
    sharePdf: async (document) => {
      sharedPdfs.push(document);
    },
    pickFile: async () => pickedFile,
    clearCachedFiles: async () => {
      sharedFiles.length = 0;
      sharedPdfs.length = 0;
    },
  };
}
