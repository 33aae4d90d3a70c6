import { replayMilestones, type ReplaySession } from './milestones';
import { FEATURE_TYPES } from './model';
import type { SeasonTotals } from './season-tally';

type TotalsFeature = SeasonTotals['features'][number];

const HARD_TRICK_IDS = ['hard1', 'hard2', 'hard3', 'hard4', 'hard5'];
const TRICKS = [
  { id: 'easy', difficulty: 1 },
  ...HARD_TRICK_IDS.map((id) => ({ id, difficulty: 5 })),
].map((trick) => ({ ...trick, attemptCount: 0, landingCount: 0 }));

function buildFeature(id: string, overrides: Partial<TotalsFeature> = {}): TotalsFeature {
  return {
    id,
    spotId: 'north',
    type: 'box',
    addedAt: '2027-01-01T12:00:00.000Z',
    retiredAt: null,
    isAttempted: false,
    isLanded: false,
    ...overrides,
  };
}

function buildAttempt(overrides: Partial<ReplaySession['attempts'][number]> = {}) {
  return { trickId: 'easy', featureId: 'box', landed: true, ...overrides };
}

/** The misses come first, so the land rate is highest after the last attempt. */
function buildTrickAttempts(trickId: string, landingCount: number, attemptCount: number) {
  return Array.from({ length: attemptCount }, (_, index) =>
    buildAttempt({ trickId, landed: index >= attemptCount - landingCount }),
  );
}

function buildSession(date: string, attempts: ReplaySession['attempts']): ReplaySession {
  const lastAttemptAt = attempts.length > 0 ? `${date}T12:00:00.000Z` : null;
  return { date, spotId: 'north', attempts, lastAttemptAt };
}

/** `features` defaults to one of each type, with the type as its id. */
function replaySessions(
  sessions: ReplaySession[],
  features = FEATURE_TYPES.map((type) => buildFeature(type, { type })),
) {
  return Object.fromEntries(replayMilestones({ tricks: TRICKS, features }, sessions));
}

it('achieves nothing without a session', () => {
  expect(replaySessions([])).toEqual({});
});

it('achieves only the first lap and First Turns with a session at a spot without features', () => {
  expect(replaySessions([buildSession('2027-01-10', [])], [])).toEqual({
    firstLap: '2027-01-10',
    firstTurns: '2027-01-10',
  });
});

it('dates the first landing by its own session', () => {
  const dates = replaySessions([
    buildSession('2027-01-10', [buildAttempt({ landed: false })]),
    buildSession('2027-01-17', [buildAttempt()]),
  ]);

  expect(dates.firstLanding).toBe('2027-01-17');
});

it('counts distinct tricks towards 5 tricks landed', () => {
  const dates = replaySessions([
    buildSession('2027-01-10', buildTrickAttempts('easy', 5, 5)),
    buildSession(
      '2027-01-17',
      ['hard1', 'hard2', 'hard3'].map((trickId) => buildAttempt({ trickId })),
    ),
    buildSession('2027-01-24', [buildAttempt({ trickId: 'hard4' })]),
  ]);

  expect(dates.fiveTricks).toBe('2027-01-24');
});

describe('bands', () => {
  it('keeps a band that the score reached only in the middle of a session', () => {
    const attempts = [buildAttempt({ trickId: 'hard1' }), buildAttempt(), buildAttempt()];

    expect(replaySessions([buildSession('2027-01-10', attempts)]).parkRegular).toBe('2027-01-10');
  });

  it('dates each band by the session that crosses its floor', () => {
    // The scores are 36.3, 42.6, 48.9, 55.1, 61.4, 65.7 and 70.
    const sessions = FEATURE_TYPES.map((featureId, index) =>
      buildSession(`2027-01-1${index}`, [
        buildAttempt({ trickId: HARD_TRICK_IDS[index % 5], featureId }),
      ]),
    );

    const { parkRegular, styledRider, ripper, signature } = replaySessions(sessions);

    expect([parkRegular, styledRider, ripper, signature]).toEqual([
      '2027-01-10',
      '2027-01-11',
      '2027-01-14',
      undefined,
    ]);
  });
});

describe('signature bag', () => {
  const attemptsOfFourTricks = HARD_TRICK_IDS.slice(0, 4).flatMap((trickId) =>
    buildTrickAttempts(trickId, 2, 4),
  );

  it.each([
    ['hard5', 2, 4, '2027-01-10'],
    ['hard5', 50, 100, '2027-01-10'],
    ['hard5', 50, 101, undefined],
    ['hard5', 3, 3, undefined],
    ['easy', 4, 4, undefined],
  ])(
    'with a fifth trick %s at %i of %i has the date %s',
    (trickId, landingCount, attemptCount, expectedDate) => {
      const attempts = [
        ...attemptsOfFourTricks,
        ...buildTrickAttempts(trickId, landingCount, attemptCount),
      ];

      expect(replaySessions([buildSession('2027-01-10', attempts)]).signatureBag).toBe(
        expectedDate,
      );
    },
  );

  it('requires the five tricks to qualify at the same time', () => {
    const attempts = [
      ...buildTrickAttempts('hard5', 2, 4),
      buildAttempt({ trickId: 'hard5', landed: false }),
      ...attemptsOfFourTricks,
    ];

    expect(replaySessions([buildSession('2027-01-10', attempts)]).signatureBag).toBeUndefined();
  });
});

describe('coverage milestones', () => {
  it('counts a missed attempt', () => {
    const sessions = [buildSession('2027-01-10', [buildAttempt({ landed: false })])];

    expect(replaySessions(sessions, [buildFeature('box')])).toMatchObject({
      everyType: '2027-01-10',
      fullCoverage: '2027-01-10',
    });
  });

  it('achieves every type before every feature is covered', () => {
    const sessions = [
      buildSession('2027-01-10', [buildAttempt()]),
      buildSession('2027-01-17', [buildAttempt({ featureId: 'secondBox' })]),
    ];

    const dates = replaySessions(sessions, [buildFeature('box'), buildFeature('secondBox')]);

    expect(dates).toMatchObject({ everyType: '2027-01-10', fullCoverage: '2027-01-17' });
  });

  it.each([
    ['at another spot', { spotId: 'south' }],
    ['added after the last attempt of the session', { addedAt: '2027-01-10T12:00:00.001Z' }],
    ['retired before the last attempt of the session', { retiredAt: '2027-01-10T11:00:00.000Z' }],
  ])('ignores a feature %s', (_, overrides) => {
    const features = [buildFeature('box'), buildFeature('secondBox', overrides)];

    const dates = replaySessions([buildSession('2027-01-10', [buildAttempt()])], features);

    expect(dates.fullCoverage).toBe('2027-01-10');
  });

  it('includes the features attempted before the replayed sessions', () => {
    const features = [buildFeature('box'), buildFeature('secondBox', { isAttempted: true })];

    const dates = replaySessions([buildSession('2027-01-10', [buildAttempt()])], features);

    expect(dates.fullCoverage).toBe('2027-01-10');
  });
});
