/** Babel configuration for Metro and Jest. It inlines PLATEN_API_URL. */
const DEVELOPMENT_API_URL = 'http://localhost:8000';

function validateReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `PLATEN_API_URL must be an https URL in a release bundle: received=${apiUrl}`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    validateReleaseApiUrl(process.env.PLATEN_API_URL);
  } else {
    process.env.PLATEN_API_URL ||= DEVELOPMENT_API_URL;
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        { include: ['PLATEN_API_URL'] },
      ],
    ],
  };
};
