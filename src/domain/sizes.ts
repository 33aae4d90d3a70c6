import { formatSteps, roundToSteps } from './fraction';
import type { Units } from './model';

/** Thousandths of the unit in one metre: 1 m = 3.281 ft. */
const MILLIUNITS_PER_METRE: Record<Units, number> = { metric: 1000, imperial: 3281 };

export const UNIT_SYMBOLS: Record<Units, string> = { metric: 'm', imperial: 'ft' };

export type SizeLimits = { minM: number; maxM: number };

export const LENGTH_LIMITS: SizeLimits = { minM: 0.5, maxM: 60 };
export const HEIGHT_LIMITS: SizeLimits = { minM: 0, maxM: 10 };

/** The size in `units` with at most one decimal. Only an exact 0 gives "0". */
export function formatSizeValue(sizeM: number, units: Units): string {
  if (sizeM === 0) return '0';
  const numerator = Math.round(sizeM * 1000) * MILLIUNITS_PER_METRE[units];
  return formatSteps(Math.max(roundToSteps({ numerator, denominator: 1_000_000 }, 1), 1), 1);
}

export function formatSize(sizeM: number, units: Units): string {
  return `${formatSizeValue(sizeM, units)} ${UNIT_SYMBOLS[units]}`;
}

/** "1.64 to 196.86 ft": two decimals, so that both stated limits are valid input. */
export function formatSizeLimits({ minM, maxM }: SizeLimits, units: Units): string {
  const convertLimit = (sizeM: number): number =>
    Math.round((sizeM * MILLIUNITS_PER_METRE[units]) / 10) / 100;
  return `${convertLimit(minM)} to ${convertLimit(maxM)} ${UNIT_SYMBOLS[units]}`;
}

/** A phone's decimal keypad has only its region's separator and, in some regions, digits. */
function normalizeDecimalText(text: string): string {
  return (
    text
      .trim()
      .replace(/[,\u066B]/, '.')
      // Both Arabic-Indic digit ranges start at a code point that is a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
  );
}

/** Converts a size to metres, rounded to millimetres; NaN when `text` is not a number. */
export function parseSize(text: string, units: Units): number {
  const decimalText = normalizeDecimalText(text);
  if (!/^(\d+(\.\d*)?|\.\d+)$/.test(decimalText)) return NaN;
  return Math.round((Number(decimalText) * 1_000_000) / MILLIUNITS_PER_METRE[units]) / 1000;
}
