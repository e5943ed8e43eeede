/** Lays a feature's pictures out side by side, for review. */
import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { chunk, escape } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import { getPicturePath, type Variant } from './captureVariants';

const PICTURES_PER_SHEET = 8;

const SHEET_STYLE = `<style>
  body { display: inline-grid; grid-template-columns: repeat(4, auto); margin: 0;
    padding: 8px; background: #dfe4ec; font: 600 18px/32px sans-serif; }
  figure { margin: 0 8px 8px; }
  img { display: block; border-radius: 20px; }
</style>`;

function renderFigure(
  outputDirectory: string,
  pictureName: string,
  variant: Variant,
): string {
  const data = readFileSync(
    getPicturePath(outputDirectory, pictureName, variant),
    'base64',
  );
  return `<figure>${escape(pictureName)}<img width="${variant.width}" src="data:image/png;base64,${data}"></figure>`;
}

/** Replaces the sheets in `outputDirectory`, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  variants: Variant[],
  outputDirectory: string,
  pictureNames: string[],
): Promise<string[]> {
  const sheetDirectory = path.join(outputDirectory, 'sheets');
  await rm(sheetDirectory, { recursive: true, force: true });
  const page = await browser.newPage();
  const sheetPaths = [];
  for (const variant of variants) {
    for (const [index, names] of chunk(
      pictureNames,
      PICTURES_PER_SHEET,
    ).entries()) {
      const figures = names.map(name =>
        renderFigure(outputDirectory, name, variant),
      );
      const sheetPath = path.join(
        sheetDirectory,
        `${variant.name}-${index + 1}.png`,
      );
      await page.setContent(`<!doctype html>${SHEET_STYLE}${figures.join('')}`);
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
