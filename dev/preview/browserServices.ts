import {del, get, keys, set, setMany} from 'idb-keyval';

import type {
  DocumentPickerService,
  NetworkService,
  ShareService,
} from '../../src/services/deviceServices';
import type {FileService} from '../../src/services/FileService';
import {FakeNetworkService} from '../fakes/fakeDeviceServices';
import {FakeFileService} from '../fakes/FakeFileService';

declare global {
  interface Window {
    /** Files that a browser test provides, by `<directory>/<name>`. */
    seedFiles?: Record<string, string>;
  }
}

/** Keeps files in IndexedDB, so that a page reload acts as a relaunch. */
export async function createBrowserFiles(): Promise<FakeFileService> {
  if (window.seedFiles && (await keys()).length === 0) {
    await setMany([['seeded', ''], ...Object.entries(window.seedFiles)]);
  }
  return new FakeFileService({get, set, delete: del, keys: keys<string>});
}

export function createBrowserNetwork(isAllowed: boolean): NetworkService {
  const network = new FakeNetworkService(isAllowed && navigator.onLine);
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}

/** Sharing a file downloads it. */
export function createBrowserSharing(files: FileService): ShareService {
  return {
    async shareFile(name, mimeType) {
      const contents = await files.readFile('exports', name);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([contents], {type: mimeType}));
      link.download = name;
      link.click();
      return 'shared';
    },
  };
}

export function createBrowserDocumentPicker(): DocumentPickerService {
  return {
    pickDocument: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(
            file
              ? {name: file.name, size: file.size, readText: () => file.text()}
              : null,
          );
        };
        input.click();
      }),
  };
}
