/** What a file in scenarios/ exports, and what its scenarios receive. */
import type { PhonePage } from './phonePage';

const LONG_TEXT_SENTENCE =
  'Wolfgang Hohenzollern Memorial Interdisciplinary Research Library west mezzanine ';

export type ScenarioContext = PhonePage & {
  /** Saves the current screen in each size and color scheme. */
  capture: (name: string) => Promise<void>;
};

export type Scenario = (context: ScenarioContext) => Promise<void>;

export type Scenarios = Record<string, Scenario>;

/** Returns `length` characters of words, for a field's longest allowed value. */
export function createLongText(length: number): string {
  return `${''.padEnd(length - 1, LONG_TEXT_SENTENCE)}s`;
}
