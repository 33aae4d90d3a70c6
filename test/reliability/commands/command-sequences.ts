import * as fc from 'fast-check';

import type { Command } from './command';
import { createFeatureCommand, FEATURE_COMMANDS } from './feature-commands';
import { LOGBOOK_COMMANDS } from './logbook-commands';
import { addRowCommand, QUICK_LOG_COMMANDS } from './quick-log-commands';
import { SESSION_COMMANDS } from './session-commands';
import { createSpotCommand, SPOT_COMMANDS } from './spot-commands';
import { createTrickCommand, TRICK_COMMANDS } from './trick-commands';

function repeatCommand(command: fc.Arbitrary<Command>, maxLength: number) {
  return fc.array(command, { minLength: 1, maxLength, size: 'max' });
}

/** Creates a spot that attempts can be logged at. */
export const setupCommandsArbitrary = fc
  .tuple(
    createSpotCommand,
    repeatCommand(createFeatureCommand, 12),
    repeatCommand(createTrickCommand, 24),
    repeatCommand(addRowCommand, 5),
  )
  .map((commands) => commands.flat());

export const commandsArbitrary = repeatCommand(
  fc.oneof(
    ...SPOT_COMMANDS,
    ...FEATURE_COMMANDS,
    ...TRICK_COMMANDS,
    ...SESSION_COMMANDS,
    ...QUICK_LOG_COMMANDS,
    ...LOGBOOK_COMMANDS,
  ),
  80,
);
