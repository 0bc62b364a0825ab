const path = require('node:path');

function getReleaseApiUrl() {
  const value = process.env.TROYLINE_API_URL ?? '';
  const url = URL.canParse(value) ? new URL(value) : undefined;
  // Credentials, a query or a fragment make `href` longer than these two parts.
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'A release build needs TROYLINE_API_URL: the https:// address of the API, ' +
        'without credentials, query or fragment. See docs/store-release.md.',
    );
  }
  // The app appends paths that start with a slash.
  return url.href.replace(/\/+$/, '');
}

/** metro.config.js keys the transform cache on the same variable. */
function inlineApiUrl({types}) {
  return {
    visitor: {
      MemberExpression(expression) {
        if (expression.matchesPattern('process.env.TROYLINE_API_URL')) {
          expression.replaceWith(types.stringLiteral(getReleaseApiUrl()));
        }
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: filename => filename === path.join(__dirname, 'index.js'),
      plugins: [inlineApiUrl],
    },
  ],
};
