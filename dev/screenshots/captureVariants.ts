/** Saves one screen in several sizes and color schemes. */
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { PhonePage } from './phonePage';
import { waitForIdlePage } from './waitForIdlePage';

export const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640 },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 640 },
] as const;

export type Variant = (typeof VARIANTS)[number];

async function applyVariant(
  page: Page,
  { colorScheme, width, height }: Variant,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}

export function getPicturePath(
  outputDirectory: string,
  pictureName: string,
  variant: Variant,
): string {
  return path.join(outputDirectory, `${pictureName}.${variant.name}.png`);
}

export async function captureVariants(
  { page, proxy }: PhonePage,
  variants: Variant[],
  outputDirectory: string,
  pictureName: string,
): Promise<void> {
  for (const variant of variants) {
    await applyVariant(page, variant);
    await waitForIdlePage(page, proxy);
    await page.screenshot({
      path: getPicturePath(outputDirectory, pictureName, variant),
      animations: 'disabled',
    });
  }
  await applyVariant(page, VARIANTS[0]);
}
