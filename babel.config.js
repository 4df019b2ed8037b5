/** Throws unless `apiUrl` is an HTTPS URL. */
const assertReleaseApiUrl = apiUrl => {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A release bundle requires an https:// URL in DAWABAHI_API_URL; received ${apiUrl}.`
    );
  }
};

module.exports = api => {
  const presets = ['module:@react-native/babel-preset'];
  // Only phone bundles have a worklet runtime and a build-time API address.
  if (!api.caller(caller => caller?.name === 'metro')) {
    // The preset leaves `import()` to Metro; under Jest and Node it must become `require`.
    return { presets, plugins: ['@babel/plugin-transform-dynamic-import'] };
  }

  if (api.env('production')) {
    assertReleaseApiUrl(api.cache.using(() => process.env.DAWABAHI_API_URL));
  }
  return {
    presets,
    plugins: [
      ['transform-inline-environment-variables', { include: ['DAWABAHI_API_URL'] }],
      // The worklets plugin must be listed last.
      'react-native-worklets/plugin',
    ],
  };
};
