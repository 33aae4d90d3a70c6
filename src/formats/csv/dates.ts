import { Info } from 'luxon';

import { isIsoDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/model';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date cell, with the date that it is in each order. */
export type AmbiguousDate = Record<DateOrder, IsoDate> & { text: string };

type DateParts = [year?: string, month?: string, day?: string];

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s,.]+/;
const TIME_SUFFIX = /(t|,?\s+)\d{1,2}:\d\d[\d:.]*(\s*[ap]m)?(\s*[a-z]{1,4})?(\s*[+-][\d:]+)?$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)/;

function splitDate(text: string, order: DateOrder): DateParts {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  const [first = '', second = '', third] = parts;
  // 26-12-20 could also start with the year.
  if (parts.length !== 3 || /^\d\d-\d\d?-\d\d\b/.test(text)) return [];
  if (/^\d{4}$/.test(first)) return [first, second, third];
  const isMonthFirst = /\D/.test(first) || (order === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/** Converts an English month name, or its first three letters or more, to the month's number. */
function replaceMonthName(month: string): string {
  if (!/^[a-z]{3,}$/.test(month)) return month;
  const names = Info.months('long', { locale: 'en-US' });
  return String(names.findIndex((name) => name.toLowerCase().startsWith(month)) + 1);
}

/** `order` applies to a numeric date that ends with its year. Null when `text` is not a date. */
export function parseCsvDate(text: string, order: DateOrder): IsoDate | null {
  const [year = '', month = '', day = ''] = splitDate(text, order);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${replaceMonthName(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

/**
 * Derives the order from the dates that are valid in only one. `ambiguousDate` is set when those
 * are absent or disagree, and the order changes how a date is read.
 */
export function detectDateOrder(texts: Iterable<string>): {
  order: DateOrder;
  ambiguousDate: AmbiguousDate | null;
} {
  const impliedOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;
  for (const text of texts) {
    const dayFirst = parseCsvDate(text, 'dayFirst');
    const monthFirst = parseCsvDate(text, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
    else impliedOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [order = 'dayFirst'] = impliedOrders;
  return { order, ambiguousDate: impliedOrders.size === 1 ? null : ambiguousDate };
}
