/**
 * Runs the scenarios in dev/screenshots/scenarios and writes to screenshots/.
 * Arguments: [feature[/scenario prefix]]... [--variant light-390]... [--scale 2]
 */
import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_DIRECTORY } from '../processes/childProcesses';
import {
  type PreviewStack,
  startPreviewStack,
} from '../processes/previewStack';
import { captureVariants, VARIANTS } from './captureVariants';
import { writeContactSheets } from './contactSheets';
import { openPhonePage } from './phonePage';
import type { Scenario, Scenarios } from './scenario';

const SCENARIO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'dev/screenshots/scenarios',
);

type Feature = { name: string; scenarios: [name: string, run: Scenario][] };

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    scale: { type: 'string', default: '1' },
    variant: { type: 'string', multiple: true },
  },
});
const variants = VARIANTS.filter(
  ({ name }) => options.variant?.includes(name) ?? true,
);

async function loadSelectedFeatures(): Promise<Feature[]> {
  const features = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const { name } = path.parse(fileName);
    const prefixes = (filters.length > 0 ? filters : [name])
      .map(filter => filter.split('/'))
      .filter(([featureName]) => featureName === name)
      .map(([, prefix = '']) => prefix);
    if (prefixes.length > 0) {
      // Each file of the directory exports `scenarios`.
      const module = (await import(
        path.join(SCENARIO_DIRECTORY, fileName)
      )) as { scenarios: Scenarios };
      const scenarios = Object.entries(module.scenarios).filter(([key]) =>
        prefixes.some(prefix => key.startsWith(prefix)),
      );
      features.push({ name, scenarios });
    }
  }
  return features.filter(({ scenarios }) => scenarios.length > 0);
}

async function runScenario(
  stack: PreviewStack,
  outputDirectory: string,
  name: string,
  run: Scenario,
) {
  const phone = await openPhonePage(stack, Number(options.scale));
  const failurePath = path.join(outputDirectory, `${name}.failure.png`);
  const pictureNames: string[] = [];
  const errors = phone.consoleErrors;
  await rm(failurePath, { force: true });
  try {
    await run({
      ...phone,
      async capture(pictureName) {
        await captureVariants(phone, variants, outputDirectory, pictureName);
        pictureNames.push(pictureName);
      },
    });
  } catch (error) {
    await phone.page.screenshot({ path: failurePath });
    errors.push(String(error), `Screen at the failure: ${failurePath}`);
  } finally {
    await phone.close();
  }
  return { pictureNames, errors };
}

async function captureFeature(
  stack: PreviewStack,
  feature: Feature,
): Promise<void> {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'screenshots',
    feature.name,
  );
  const pictureNames = [];
  for (const [name, run] of feature.scenarios) {
    const result = await runScenario(stack, outputDirectory, name, run);
    pictureNames.push(...result.pictureNames);
    if (result.errors.length === 0) {
      console.log(`PASS ${feature.name}/${name}`);
    } else {
      console.error(
        [`FAIL ${feature.name}/${name}`, ...new Set(result.errors)].join('\n'),
      );
      process.exitCode = 1;
    }
  }
  const sheetPaths = await writeContactSheets(
    stack.browser,
    variants,
    outputDirectory,
    pictureNames,
  );
  console.log(sheetPaths.join('\n'));
}

async function captureScreenshots(): Promise<void> {
  const features = await loadSelectedFeatures();
  if (features.length === 0 || variants.length === 0) {
    throw new Error(
      `no scenario or variant matches the arguments: ${process.argv.slice(2).join(' ')}`,
    );
  }
  const stack = await startPreviewStack({ isSeeded: true });
  try {
    for (const feature of features) {
      await captureFeature(stack, feature);
    }
  } finally {
    await stack.stop();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
