import type {FileService} from '../../src/services/FileService';

/** Makes every read of a cached candle file stay pending. */
export function blockCandleReads(files: FileService): void {
  const readFile = files.readFile.bind(files);
  jest
    .spyOn(files, 'readFile')
    .mockImplementation((directory, name) =>
      name.startsWith('candles')
        ? new Promise(() => {})
        : readFile(directory, name),
    );
}
