/** Limits a date picker's value to its optional bounds. */
import { clamp } from 'es-toolkit';

export function clampDate(value: Date, minimum?: Date, maximum?: Date): Date {
  return new Date(
    clamp(
      value.getTime(),
      minimum?.getTime() ?? -Infinity,
      maximum?.getTime() ?? Infinity,
    ),
  );
}
