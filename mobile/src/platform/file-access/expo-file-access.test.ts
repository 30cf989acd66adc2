import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoFileAccess } from './expo-file-access';

const mockFileSystem = {
  exists: true,
  create: jest.fn(),
  write: jest.fn(),
  move: jest.fn(),
  delete: jest.fn(),
  bytes: jest.fn(),
  text: jest.fn(),
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function createPath(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    return {
      uri,
      size: 2048,
      exists: mockFileSystem.exists,
      create: (options) => mockFileSystem.create(uri, options),
      write: (content) => mockFileSystem.write(uri, content),
      move: (destination, options) => mockFileSystem.move(uri, destination.uri, options),
      delete: () => mockFileSystem.delete(uri),
      bytes: () => mockFileSystem.bytes(uri),
      text: () => mockFileSystem.text(uri),
    };
  }
  return { File: createPath, Directory: createPath, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  jest.resetAllMocks();
  mockFileSystem.exists = true;
});

describe('shareFile', () => {
  const file = { name: 'report.csv', mimeType: 'text/csv', content: 'a,b' };

  it('writes the content into a cache directory that it creates', async () => {
    await expoFileAccess.shareFile(file);

    expect(mockFileSystem.create).toHaveBeenCalledWith('file:///cache/exports', {
      idempotent: true,
    });
    expect(mockFileSystem.write).toHaveBeenCalledWith('file:///cache/exports/report.csv', 'a,b');
  });

  it('shares the file URI with its MIME type', async () => {
    await expoFileAccess.shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/report.csv', {
      mimeType: 'text/csv',
    });
  });
});

describe('sharePdf', () => {
  const document = {
    name: 'report.pdf',
    html: '<p>',
    page: { width: 595, height: 842, margin: 36 },
  };

  beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' }));

  it('prints at the given page size and margins', async () => {
    await expoFileAccess.sharePdf(document);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('shares the PDF under its name, replacing an earlier file', async () => {
    await expoFileAccess.sharePdf(document);

    const uri = 'file:///cache/exports/report.pdf';
    expect(mockFileSystem.move).toHaveBeenCalledWith('file:///cache/Print/1.pdf', uri, {
      overwrite: true,
    });
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
  });
});

describe('pickFile', () => {
  const asset = { name: 'fuel.csv', uri: 'file:///cache/DocumentPicker/1.csv' };

  beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] }));

  it('accepts every file type', async () => {
    await expoFileAccess.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns the name and size without reading the file', async () => {
    expect(await expoFileAccess.pickFile()).toMatchObject({ name: 'fuel.csv', sizeBytes: 2048 });
    expect(mockFileSystem.bytes).not.toHaveBeenCalled();
  });

  it.each([
    ['readBytes', 'bytes'],
    ['readText', 'text'],
  ])('reads the cached copy through %s', async (method, fileMethod) => {
    const file = await expoFileAccess.pickFile();

    await file[method]();

    expect(mockFileSystem[fileMethod]).toHaveBeenCalledWith(asset.uri);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileAccess.pickFile()).toBeNull();
  });
});

describe('clearCachedFiles', () => {
  it('deletes the shared files and the picked copies', async () => {
    await expoFileAccess.clearCachedFiles();

    expect(mockFileSystem.delete.mock.calls).toEqual([
      ['file:///cache/exports'],
      ['file:///cache/DocumentPicker'],
    ]);
  });

  it('skips a directory that does not exist', async () => {
    mockFileSystem.exists = false;

    await expoFileAccess.clearCachedFiles();

    expect(mockFileSystem.delete).not.toHaveBeenCalled();
  });
});
