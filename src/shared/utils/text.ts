/** Small operations on display text. */
import { compact } from 'es-toolkit';

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Orders names alphabetically, with "Mono 2" before "Mono 10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Returns the first letters of the first and last words: "MO". */
export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return compact([firstWord, otherWords.at(-1)])
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the parts that are present: "Kiosk · 8:47 AM". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return compact(parts).join(' · ');
}
