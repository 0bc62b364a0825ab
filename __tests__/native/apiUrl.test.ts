import path from 'node:path';

import {transformFileSync} from '@babel/core';

import {getDevApiUrl} from '../../dev/devApiUrl';

const ROOT = path.resolve(__dirname, '../..');

function compileReleaseEntry(apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    TROYLINE_API_URL: apiUrl,
  });
  return transformFileSync(path.join(ROOT, 'index.js'), {cwd: ROOT})?.code;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('release API address', () => {
  it('is inlined into the entry point', () => {
    expect(compileReleaseEntry('https://localhost:8443/api')).toContain(
      '"https://localhost:8443/api"',
    );
  });

  it.each(['https://localhost', 'https://localhost/'])(
    'has no trailing slash when it is %s',
    apiUrl => {
      expect(compileReleaseEntry(apiUrl)).toContain('"https://localhost"');
    },
  );

  it.each([
    undefined,
    '',
    'localhost',
    'http://localhost',
    'https://',
    'https://user:password@localhost',
    'https://localhost/?key=1',
  ])('fails the build when it is %p', apiUrl => {
    expect(() => compileReleaseEntry(apiUrl)).toThrow(
      'A release build needs TROYLINE_API_URL',
    );
  });
});

describe('debug API address', () => {
  it.each([
    ['http://localhost:8081/dev/index.bundle', 'http://localhost:8000'],
    ['http://10.0.2.2:8081/dev/index.bundle?a=b', 'http://10.0.2.2:8000'],
    ['http://[::1]:8081/dev/index.bundle', 'http://[::1]:8000'],
    ['file:///Troyline.app/main.jsbundle', 'http://localhost:8000'],
  ])('for the bundle %s is %s', (bundleUrl, expected) => {
    expect(getDevApiUrl(bundleUrl)).toBe(expected);
  });
});
