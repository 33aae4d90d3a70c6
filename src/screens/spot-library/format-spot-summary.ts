import type { Coverage } from '../../domain/coverage';
import { formatPercentage } from '../../domain/fraction';
import type { Rounding } from '../../domain/model';
import { formatCount } from '../../domain/text';

/** "9 features · 55.6% covered" */
export function formatSpotSummary(
  { coveredCount, totalCount }: Coverage,
  rounding: Rounding,
): string {
  return `${formatCount(totalCount, 'feature')} · ${formatPercentage(coveredCount, totalCount, rounding)} covered`;
}
