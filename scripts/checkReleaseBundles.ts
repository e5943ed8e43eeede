/** Builds and compiles both release bundles, and checks their content and size. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import accounts from '../dev/accounts.json';

const MAX_BYTECODE_BYTES = 5_000_000;
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|scripts|test)\/|node_modules\/(react-native-web|react-dom)\//;

type IndexMap = { sections: { map: { sources: string[] } }[] };

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--assets-dest=${OUTPUT_DIRECTORY}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      env: { PLATEN_API_URL: 'https://platen.example', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkContent(bundlePath: string): void {
  // Metro writes an index map with one section for each module.
  const { sections } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ) as IndexMap;
  const modulePaths = sections
    .flatMap(({ map }) => map.sources)
    .map(source => path.relative('.', source));
  assert(
    modulePaths.includes('src/app/App.tsx'),
    `${bundlePath} lacks the app`,
  );

  const code = readFileSync(bundlePath, 'utf8');
  const findings = [
    ...modulePaths.filter(modulePath =>
      FORBIDDEN_MODULE_PATTERN.test(modulePath),
    ),
    ...accounts.map(({ email }) => email).filter(email => code.includes(email)),
  ];
  assert(
    findings.length === 0,
    `${bundlePath} contains ${findings.join(', ')}`,
  );
}

function checkBytecodeSize(bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${bundlePath}: not compiled; hermesc needs x64 on Linux`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(
    `${bytecodePath}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  assert(
    size < MAX_BYTECODE_BYTES,
    `${bytecodePath} is too large: size=${size} limit=${MAX_BYTECODE_BYTES}`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  checkContent(bundlePath);
  checkBytecodeSize(bundlePath);
}
