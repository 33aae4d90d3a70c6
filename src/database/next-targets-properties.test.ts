import { array, constantFrom, integer, oneof, option, record, sample } from 'fast-check';

import { listTargets } from '../../test/database-reads';
import { insertFeature, insertSession, insertTrickResults } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { findCatalogueTrick } from '../domain/catalogue/catalogue';
import { FEATURE_TYPES, type FeatureType, type Risk, RISKS } from '../domain/model';
import { calculateStyleScore } from '../domain/style-score';
import type { Target } from '../domain/targets/next-targets';
import type { Database } from './database';
import { addQuickLogRow } from './quick-log-rows';
import { deleteSession } from './sessions';
import { getStyleData } from './style';

/** Chains of prerequisites, synonyms, a flip and a trick that the catalogue lacks. */
const TRICK_NAMES = [
  ['50-50', '5050', 'Boardslide', 'Front board', 'Back lip', 'Nose press'],
  ['Straight air', 'Indy', 'Melon', 'FS 180', 'Frontside 180', 'fs3', 'fs5', 'fs7'],
  ['Ollie', 'Pipe carve', 'Bank turn', 'Frontflip', 'Flying squirrel'],
].flat();

const sessionArbitrary = record({
  trick: constantFrom(...TRICK_NAMES),
  difficulty: option(integer({ min: 1, max: 5 }), { nil: undefined, freq: 2 }),
  date: constantFrom('2026-03-01', '2026-12-01', '2027-01-07'),
  results: constantFrom('L', 'MM', 'LLL', 'LLMM', 'LLMMM', 'LLLLL', 'LLLLMMMMMMLLLL'),
});

function createLogbookArbitrary(types: readonly FeatureType[], maxSessionsPerFeature: number) {
  const featureArbitrary = record({
    type: constantFrom(...types),
    risk: constantFrom(...RISKS, 'low'),
    sessions: array(sessionArbitrary, { maxLength: maxSessionsPerFeature }),
  });
  return array(featureArbitrary, { minLength: 1, maxLength: 9 });
}

// The second kind has many unridden features of a landed type, which are the steps up in risk.
const logbookArbitrary = oneof(
  createLogbookArbitrary(FEATURE_TYPES, 4),
  createLogbookArbitrary(['rail', 'jump'], 1),
);

type LoggedAttempt = {
  name: string;
  difficulty: number;
  type: FeatureType;
  risk: Risk;
  landed: number;
};

type Logbook = {
  database: Database;
  targets: Target[];
  attempts: LoggedAttempt[];
  landings: LoggedAttempt[];
};

const logbooks: Logbook[] = [];

// Inserting a logbook takes longer than checking it, so all properties share one seeded sample.
beforeAll(async () => {
  for (const features of await sample(logbookArbitrary, { seed: 5, numRuns: 200 })) {
    const database = await createTestDatabase();
    for (const { type, risk, sessions } of features) {
      const featureId = await insertFeature(database, { type, risk });
      for (const session of sessions) await insertTrickResults(database, { featureId, ...session });
    }
    const attempts = await database.read((reader) =>
      reader.selectAll<LoggedAttempt>(
        `SELECT trick.name, difficulty, type, risk, landed
         FROM attempt JOIN trick ON trick.id = trickId JOIN feature ON feature.id = featureId`,
      ),
    );
    const landings = attempts.filter((attempt) => attempt.landed);
    logbooks.push({ database, targets: await listTargets(database), attempts, landings });
  }
});

async function checkEveryTarget(assertTarget: (target: Target, logbook: Logbook) => unknown) {
  expect.hasAssertions();
  for (const logbook of logbooks) {
    for (const target of logbook.targets) await assertTarget(target, logbook);
  }
}

async function readScore(database: Database) {
  const { scoreInputs } = await database.read(getStyleData);
  return calculateStyleScore(scoreInputs).total;
}

it('changes the score by exactly the promised points when a target is landed', () =>
  checkEveryTarget(async ({ trick, feature, scoreChange }, { database }) => {
    const before = await readScore(database);
    const attempt = { featureId: feature.id, trick: trick.name, difficulty: trick.difficulty };
    const session = await insertSession(database, { attempts: [attempt] });
    const after = await readScore(database);
    await database.write((transaction) => deleteSession(transaction, session.id));

    // before + scoreChange = after, multiplied by the three denominators.
    const sum =
      before.numerator * scoreChange.denominator + scoreChange.numerator * before.denominator;
    expect(BigInt(sum) * BigInt(after.denominator)).toBe(
      BigInt(after.numerator) * BigInt(before.denominator * scoreChange.denominator),
    );
  }));

it("suggests only a trick that suits the feature's type", () =>
  checkEveryTarget(({ trick, feature }, { attempts }) => {
    const attemptedTypes = attempts
      .filter(({ name }) => name === trick.name)
      .map(({ type }) => type);
    const catalogueTypes = findCatalogueTrick(trick.name)?.featureTypes ?? [];

    expect([...catalogueTypes, ...attemptedTypes]).toContain(feature.type);
  }));

it('suggests a trick that was never landed only after its prerequisites', () =>
  checkEveryTarget(({ trick }, { landings }) => {
    if (landings.some(({ name }) => name === trick.name)) return;
    const landedNames = landings.map(({ name }) => findCatalogueTrick(name)?.name);

    expect(landedNames).toEqual(
      expect.arrayContaining(findCatalogueTrick(trick.name)?.prerequisites ?? []),
    );
  }));

it('stays within one difficulty of the hardest consistently landed trick', () =>
  checkEveryTarget(({ trick }, { attempts, landings }) => {
    const consistentLandings = landings.filter((landing) => {
      const attemptCount = attempts.filter(({ name }) => name === landing.name).length;
      const landingCount = landings.filter(({ name }) => name === landing.name).length;
      return attemptCount >= 4 && landingCount / attemptCount >= 0.5;
    });
    const hardestDifficulty = Math.max(
      0,
      ...consistentLandings.map(({ difficulty }) => difficulty),
    );

    expect(trick.difficulty).toBeLessThanOrEqual(hardestDifficulty + 1);
  }));

it('steps up at most one risk band on a landed type, and only with a landed trick', () =>
  checkEveryTarget(({ trick, feature }, { landings }) => {
    const typeLandings = landings.filter(({ type }) => type === feature.type);
    if (typeLandings.length === 0) return;
    const highestRisk = Math.max(...typeLandings.map(({ risk }) => RISKS.indexOf(risk)));
    const allowedStep = landings.some(({ name }) => name === trick.name) ? 1 : 0;

    expect(RISKS.indexOf(feature.risk)).toBeLessThanOrEqual(highestRisk + allowedStep);
  }));

it('starts a new type at low risk, or at medium after a landing above low risk', () =>
  checkEveryTarget(({ feature }, { landings }) => {
    if (landings.some(({ type }) => type === feature.type)) return;
    const allowedRisks = landings.some(({ risk }) => risk !== 'low') ? ['low', 'medium'] : ['low'];

    expect(allowedRisks).toContain(feature.risk);
  }));

it('keeps the targets and their order when one is added to Quick log', () =>
  checkEveryTarget(async ({ trick, feature }, { database, targets }) => {
    const getPair = (target: Target) => [target.trick.name, target.feature.id];

    await database.write((transaction) =>
      addQuickLogRow(transaction, { featureId: feature.id, trick }),
    );

    expect((await listTargets(database)).map(getPair)).toEqual(targets.map(getPair));
  }));
