import type {
  FileAccess,
  OutputFile,
  PdfDocument,
  PickedFile,
} from '../../src/platform/file-access/file-access';

const PRINT_FRAME_ID = 'print-frame';

async function downloadFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function removePrintFrame(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Uses a frame, because a window that opens after asynchronous work is blocked as a pop-up. */
async function openPrintView({ html }: PdfDocument): Promise<void> {
  await removePrintFrame();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file === undefined ? null : toPickedFile(file));
    });
    input.click();
  });
}

export const browserFileAccess: FileAccess = {
  shareFile: downloadFile,
  sharePdf: openPrintView,
  pickFile: openFileChooser,
  clearCachedFiles: removePrintFrame,
};
