import type { Rounding, Stance, Units } from './model';

export const STANCE_LABELS: Record<Stance, string> = { regular: 'Regular', goofy: 'Goofy' };

export const UNITS_LABELS: Record<Units, string> = { metric: 'Metric', imperial: 'Imperial' };

export const ROUNDING_LABELS: Record<Rounding, string> = { 0: '0 decimals', 1: '1 decimal' };
