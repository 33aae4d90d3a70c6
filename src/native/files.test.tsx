import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { entries } from '../../test/fake-file-system';
import { pickFile, shareFile } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => entries.clear());

describe('pickFile', () => {
  const CONTENT = Uint8Array.of(1, 2, 3);
  const isIos = Platform.OS === 'ios';
  const uri = isIos ? 'file:///tmp/Inbox/log.csv' : 'content://downloads/document/7';

  function pickDocument(size: number | undefined) {
    entries.set(uri, CONTENT);
    const assets = [{ uri, name: 'log.csv', size, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return pickFile();
  }

  it('offers every file type and requests no copy', async () => {
    await pickDocument(3);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it.each([3, 0, undefined])(
    'gives the true size and content for a reported size of %s',
    async (size) => {
      const file = await pickDocument(size);

      expect(file).toMatchObject({ name: 'log.csv', byteCount: 3 });
      expect(await file?.readBytes()).toEqual(CONTENT);
    },
  );

  it.each([3, undefined])(
    "releases copies, but not the rider's file, for a reported size of %s",
    async (size) => {
      const file = await pickDocument(size);

      file?.release();

      const fileUris = [...entries.keys()].filter((key) => entries.get(key));
      expect(fileUris).toEqual(isIos ? [] : [uri]);
    },
  );

  it('resolves to null on cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  const FILE = { name: 'log.csv', mimeType: 'text/csv', text: '\uFEFFé' };
  const FILE_URI = 'file:///cache/shared-files/log.csv';

  it('opens the share sheet with the file and its type', async () => {
    await shareFile(FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, {
      mimeType: 'text/csv',
      dialogTitle: 'log.csv',
    });
  });

  it('leaves the UTF-8 bytes, with the byte-order mark, for the receiver', async () => {
    await shareFile(FILE);

    expect(Array.from(entries.get(FILE_URI) ?? [])).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('deletes the previously shared file', async () => {
    await shareFile(FILE);

    await shareFile({ ...FILE, name: 'next.csv' });

    expect(entries.has(FILE_URI)).toBe(false);
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('sharing in progress'));

    await expect(shareFile(FILE)).rejects.toThrow('sharing in progress');
  });
});
