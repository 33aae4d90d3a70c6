import type { Preferences } from '../domain/model';
import { preferencesSchema } from '../domain/schemas';
import { recalculateAllMilestones } from './milestones';
import { getPreferences } from './preferences';
import type { Transaction } from './transaction';

export async function updatePreferences(
  transaction: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  const stored = await getPreferences(transaction);
  const { riderName, stance, seasonStartMonth, units, rounding, defaultSessionMark } =
    preferencesSchema.validateSync({ ...stored, ...changes });
  await transaction.execute(
    `UPDATE preferences SET
       riderName = ?, stance = ?, seasonStartMonth = ?, units = ?, rounding = ?, defaultSessionMark = ?`,
    [riderName, stance, seasonStartMonth, units, rounding, defaultSessionMark],
  );
  if (seasonStartMonth !== stored.seasonStartMonth) await recalculateAllMilestones(transaction);
}
