import * as fc from 'fast-check';

import type { Reader } from '../../src/database/transaction';
import { MILESTONE_KEYS } from '../../src/domain/milestones';
import { createTestDatabase } from '../test-database';
import type { Command, CommandContext } from './commands/command';
import { commandsArbitrary, setupCommandsArbitrary } from './commands/command-sequences';
import {
  assertDeletionCounts,
  assertFeatureSheet,
  assertParkMap,
  assertSpotLibrary,
} from './figures/park-figures';
import { assertProgressAndSummary, assertStyle } from './figures/season-figures';
import { assertQuickLog, assertSessionList } from './figures/session-figures';
import { assertTrickDetails, assertTrickTiles } from './figures/trick-figures';
import { createModel, type Model } from './model/model';
import { listSeasonYears } from './model/selectors';

/** Shrinking a failure can take minutes. At this limit it reports the shortest sequence so far. */
const TIME_LIMIT_MS = 240_000;

async function assertEveryFigure(reader: Reader, model: Model) {
  await assertSpotLibrary(reader, model);
  await assertSessionList(reader, model);
  await assertTrickTiles(reader, model);
  for (const trick of model.tricks) await assertTrickDetails(reader, model, trick);
  for (const feature of model.features) await assertFeatureSheet(reader, model, feature);
  for (const spot of model.spots) {
    await assertParkMap(reader, model, spot);
    await assertDeletionCounts(reader, model, spot);
    await assertQuickLog(reader, model, spot);
  }
  for (const seasonYear of listSeasonYears(model)) {
    await assertStyle(reader, model, seasonYear);
    await assertProgressAndSummary(reader, model, seasonYear);
  }
}

/** Compares the app with the model after each of `commands`. Returns the milestones reached. */
async function runCommands(setupCommands: Command[], commands: Command[]) {
  const database = await createTestDatabase();
  const model = createModel('2027-01-07');
  const context: CommandContext = {
    model,
    database,
    write: (operation, input) => database.write((transaction) => operation(transaction, input)),
  };
  const reachedKeys: string[] = [];
  for (const command of setupCommands) await command.run(context);
  for (const command of commands) {
    if (!command.canRun(model)) continue;
    await command.run(context);
    await database.read((reader) => assertEveryFigure(reader, model));
    reachedKeys.push(...Object.values(model.milestoneDates).flatMap(Object.keys));
  }
  return reachedKeys;
}

it(
  'shows the figures of a naive model after every random change',
  async () => {
    const reachedKeys = new Set<string>();

    await fc.assert(
      fc.property(
        // The default bias favours short sequences, which reach few milestones.
        fc.noBias(setupCommandsArbitrary),
        fc.noBias(commandsArbitrary),
        async (setupCommands, commands) => {
          for (const key of await runCommands(setupCommands, commands)) reachedKeys.add(key);
        },
      ),
      {
        seed: 1,
        numRuns: 25,
        plugins: [fc.interruptAfterTimeLimit(TIME_LIMIT_MS, { failOnInterrupt: true })],
      },
    );

    // Fails when a change of the seed or the weights leaves a milestone untested.
    expect(reachedKeys).toEqual(new Set(MILESTONE_KEYS));
  },
  2 * TIME_LIMIT_MS,
);
