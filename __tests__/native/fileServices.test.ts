import * as fs from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {documentPickerService} from '../../src/native/documentPickerService';
import {fileService} from '../../src/native/fileService';
import {shareService} from '../../src/native/shareService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const pickMock = pick as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
});

describe('fileService', () => {
  it('writes a document into a directory that is excluded from backups', async () => {
    await fileService.writeFile('documents', 'portfolio.tmp', '{}');

    const [directory, options] = jest.mocked(fs.mkdir).mock.calls[0];
    const [filePath] = jest.mocked(fs.writeFile).mock.calls[0];
    expect(options).toEqual({NSURLIsExcludedFromBackupKey: true});
    expect(filePath).toBe(`${directory}/portfolio.tmp`);
  });

  it('writes nothing when the backup exclusion fails', async () => {
    jest.mocked(fs.mkdir).mockRejectedValue(new Error('EPERM'));

    await expect(
      fileService.writeFile('documents', 'portfolio.tmp', '{}'),
    ).rejects.toThrow('EPERM');
    expect(fs.writeFile).not.toHaveBeenCalled();
  });
});

describe('shareService', () => {
  it.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('reports success %p as %s', async (success, expected) => {
    jest.mocked(Share.open).mockResolvedValue({success, message: ''});

    expect(await shareService.shareFile('a.csv', 'text/csv')).toBe(expected);
  });
});

describe('documentPickerService', () => {
  it.each([
    ['file:///Files/My%20gold.csv', 'file:///Files/My gold.csv'],
    [
      'content://files/primary%3Agold.csv',
      'content://files/primary%3Agold.csv',
    ],
  ])('reads %s from %s', async (uri, expectedPath) => {
    pickMock.mockResolvedValue([{uri, name: 'gold.csv', size: 1}]);

    await (await documentPickerService.pickDocument())?.readText();

    expect(fs.readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
  });

  it('resolves with null when the user cancels', async () => {
    pickMock.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPickerService.pickDocument()).toBeNull();
  });

  it('rejects on any other error', async () => {
    pickMock.mockRejectedValue(new Error('No activity'));

    await expect(documentPickerService.pickDocument()).rejects.toThrow(
      'No activity',
    );
  });
});
