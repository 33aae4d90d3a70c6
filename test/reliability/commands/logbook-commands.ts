import * as fc from 'fast-check';

import { updatePreferences } from '../../../src/database/update-preferences';
import type { IsoDate } from '../../../src/domain/model';
import { backUpDatabase, restoreBackupText } from '../../file-transfers';
import { replaceRecords } from '../model/milestones';
import { addDays } from '../model/model';
import { getSeasonYear, listSeasonYears } from '../model/selectors';
import { type CommandContext, defineCommand, markArbitrary } from './command';

function advanceToDate({ model, database }: CommandContext, date: IsoDate) {
  if (date <= model.today) return;
  model.today = date;
  database.clock.setTime(`${date}T12:00:00`);
}

const advanceClockCommand = defineCommand('advanceClock', {
  inputs: { dayCount: fc.integer({ min: 1, max: 3 }) },
  run: async (context, { dayCount }) =>
    advanceToDate(context, addDays(context.model.today, dayCount)),
});

/** Moves to the last day of the current season, or to the first day of the next. */
const advanceToSeasonBoundaryCommand = defineCommand('advanceToSeasonBoundary', {
  inputs: { dayOffset: fc.constantFrom(-1, 0) },
  run: async (context, { dayOffset }) => {
    const { model } = context;
    const month = String(model.preferences.seasonStartMonth).padStart(2, '0');
    const nextStartDate = `${getSeasonYear(model, model.today) + 1}-${month}-01`;
    advanceToDate(context, addDays(nextStartDate, dayOffset));
  },
});

const updateSeasonStartCommand = defineCommand('updateSeasonStart', {
  inputs: { seasonStartMonth: fc.integer({ min: 1, max: 12 }) },
  run: async ({ model, write }, { seasonStartMonth }) => {
    await write(updatePreferences, { seasonStartMonth });
    if (seasonStartMonth === model.preferences.seasonStartMonth) return;
    model.preferences.seasonStartMonth = seasonStartMonth;
    model.milestoneDates = {};
    for (const seasonYear of listSeasonYears(model)) replaceRecords(model, seasonYear);
  },
});

const updateSettingsCommand = defineCommand('updateSettings', {
  inputs: { rounding: fc.constantFrom(0, 1), defaultSessionMark: markArbitrary },
  run: async ({ model, write }, { rounding, defaultSessionMark }) => {
    await write(updatePreferences, { rounding, defaultSessionMark });
    Object.assign(model.preferences, { rounding, defaultSessionMark });
  },
});

/** Leaves the model as it is, because restoring a current backup must change no figure. */
const restoreBackupCommand = defineCommand('restoreBackup', {
  run: async ({ database }) => restoreBackupText(database, await backUpDatabase(database)),
});

export const LOGBOOK_COMMANDS = [
  { weight: 4, arbitrary: advanceClockCommand },
  { weight: 3, arbitrary: advanceToSeasonBoundaryCommand },
  { weight: 2, arbitrary: updateSeasonStartCommand },
  { weight: 2, arbitrary: updateSettingsCommand },
  { weight: 3, arbitrary: restoreBackupCommand },
];
