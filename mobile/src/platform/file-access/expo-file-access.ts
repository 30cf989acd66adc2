import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileAccess, OutputFile, PdfDocument, PickedFile } from './file-access';

const OUTPUT_DIRECTORY_NAME = 'exports';
/** The cache directory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The file outlives the share sheet, because the receiving app may read it later. */
function resolveOutputFile(name: string): File {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, name);
}

async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const file = resolveOutputFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ name, html, page }: PdfDocument): Promise<void> {
  const { width, height, margin } = page;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's WebView otherwise applies the system font scale to the document.
    textZoom: 100,
  });
  const file = resolveOutputFile(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

async function pickFile(): Promise<PickedFile | null> {
  // Android providers report inconsistent MIME types for CSV, so callers validate the content.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (asset === undefined) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    readText: () => file.text(),
  };
}

async function clearCachedFiles(): Promise<void> {
  for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const expoFileAccess: FileAccess = { shareFile, sharePdf, pickFile, clearCachedFiles };
