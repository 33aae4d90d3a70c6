import * as fc from 'fast-check';

import type { Transaction } from '../../../src/database/transaction';
import type { TestDatabase } from '../../test-database';
import type { Model } from '../model/model';

export type CommandContext = {
  model: Model;
  database: TestDatabase;
  /** Commits one of the app's write functions. */
  write: <Input, Result>(
    operation: (transaction: Transaction, input: Input) => Promise<Result>,
    input: Input,
  ) => Promise<Result>;
};

type CommandDefinition<Target, Input> = {
  /** The records that the command can apply to. It is skipped when there is none. */
  listTargets?: (model: Model) => Target[];
  inputs?: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> };
  /** Makes the same change to the database and to the model. */
  run: (context: CommandContext, input: Input & { target: Target }) => Promise<void>;
};

export type Command = {
  canRun: (model: Model) => boolean;
  run: (context: CommandContext) => Promise<void>;
};

/** For `selectItem`. A command is generated before the records that it will select exist. */
export const indexArbitrary = fc.nat(999);

export const markArbitrary = fc.integer({ min: 1, max: 10 });

/** Landings are more frequent, so that the highest milestones are within reach. */
export const landedArbitrary = fc.constantFrom(true, true, false);

export function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

export function defineCommand<Target, Input>(
  name: string,
  { listTargets, inputs, run }: CommandDefinition<Target, Input>,
): fc.Arbitrary<Command> {
  return fc.record({ targetIndex: indexArbitrary, ...inputs }).map((input) => ({
    canRun: (model) => !listTargets || listTargets(model).length > 0,
    run: (context) => {
      context.model.step += 1;
      const target = listTargets && selectItem(listTargets(context.model), input.targetIndex);
      return run(context, { ...input, target });
    },
    toString: () => `\n${name} ${JSON.stringify(input)}`,
  }));
}
