import {NativeModules} from 'react-native';

const API_PORT = 8000;

/**
 * Returns the API address on the machine that serves the bundle. A bundle that
 * is embedded in the app has a `file:` URL, and uses localhost.
 */
export function getDevApiUrl(
  bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL,
): string {
  const host = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(bundleUrl)?.[1];
  return `http://${host ?? 'localhost'}:${API_PORT}`;
}
