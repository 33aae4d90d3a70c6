import { listTargets } from '../../test/database-reads';
import { createParkLogbook, type LogEntry, type TestPark } from '../../test/logbooks';
import { formatScoreChange } from '../domain/targets/score-change';

const PARK: TestPark = {
  'Flat box': ['box', 'low'],
  'Flat bar': ['rail', 'low'],
  'Down rail': ['rail', 'medium'],
  'Long rail': ['rail', 'high'],
  Kink: ['kinkedRail', 'high'],
  'Small kicker': ['jump', 'low'],
  'Mid kicker': ['jump', 'medium'],
  'Big kicker': ['jump', 'high'],
  'Pro kicker': ['jump', 'extreme'],
  'Mini pipe': ['pipe', 'medium'],
  Wall: ['wall', 'medium'],
  Barrel: ['other', 'low'],
};

const EXPERT_ENTRIES: LogEntry[] = [
  ['50-50', 'Flat box', 'LLLL'],
  ['50-50', 'Flat bar', 'LLLL'],
  ['50-50', 'Down rail', 'LLLL'],
  ['50-50', 'Long rail', 'LLLL'],
  ['Boardslide', 'Kink', 'LLMLL'],
  ['Frontside boardslide', 'Down rail', 'LLLML'],
  ['Straight air', 'Big kicker', 'LLLLL'],
  ['Indy', 'Mid kicker', 'LLLL'],
  ['Melon', 'Mid kicker', 'LLLL'],
  ['Method', 'Big kicker', 'LLLL', '2026-03-01'],
  ['Frontside 180', 'Small kicker', 'LLLL'],
  ['Frontside 360', 'Mid kicker', 'LLLLL'],
  ['Backside 360', 'Mid kicker', 'LLMLL'],
  ['Frontside 540', 'Big kicker', 'MLLMLLLL'],
  ['Frontside 720', 'Big kicker', 'MMM'],
  ['Frontside air', 'Mini pipe', 'LLLL'],
];

async function listTargetLines(entries: LogEntry[]) {
  const targets = await listTargets(await createParkLogbook(PARK, entries));
  return targets.map(
    ({ trick, feature, scoreChange, explanation }) =>
      `${formatScoreChange(scoreChange, 1)} ${trick.name} on ${feature.name}. ${explanation}`,
  );
}

it('starts a new rider with basics on low-risk features', async () => {
  expect(await listTargetLines([])).toEqual([
    '+6.3 50-50 on Flat box. No landing on a box this season',
    '+6.3 Straight air on Small kicker. No landing on a jump this season',
    '+6.3 Ollie on Barrel. A feature type you have not landed this season',
  ]);
});

it('builds on the first consistent trick of a beginner', async () => {
  const targetLines = await listTargetLines([
    ['50-50', 'Flat box', 'MLMLLLLL'],
    ['Straight air', 'Small kicker', 'MML'],
  ]);

  expect(targetLines).toEqual([
    '+4.3 50-50 on Flat bar. No landing on a rail this season',
    '+2 Ollie on Small kicker. A basic that other tricks build on',
    '+2.6 Boardslide on Flat box. Builds on your 50-50, which is holding',
    '+2.6 Tail press on Flat box. Builds on your 50-50, which is holding',
  ]);
});

it('advances a rail rider on rails and starts them small on jumps', async () => {
  const targetLines = await listTargetLines([
    ['50-50', 'Flat bar', 'LLLL'],
    ['50-50', 'Down rail', 'LLLLLL'],
    ['Boardslide', 'Flat box', 'LLLL'],
    ['Boardslide', 'Down rail', 'LMLLLL'],
    ['Front board', 'Flat box', 'MLLMLL'],
    ['Nose press', 'Flat box', 'LLLLL'],
    ['Nose press', 'Down rail', 'MMLMLMMLML'],
  ]);

  expect(targetLines).toEqual([
    '+6.1 Straight air on Small kicker. No landing on a jump this season',
    '±0 Nose press on Flat box. Slipping: 4 of your last 10 landed',
    '+2.2 Frontside lipslide on Flat box. Builds on your Boardslide, which is holding',
    '−0.2 50-50 on Long rail. A feature you have not ridden this season',
    '+6.1 Ollie on Barrel. A feature type you have not landed this season',
  ]);
});

it('gives an expert advanced tricks on familiar features and basics on new ones', async () => {
  expect(await listTargetLines(EXPERT_ENTRIES)).toEqual([
    '+6.1 Ollie on Barrel. A feature type you have not landed this season',
    '+2.1 Method on Small kicker. Landed before, but not yet this season',
    '+2.3 Frontside 720 on Big kicker. Still to land, after 3 attempts',
    '+6.1 Bank turn on Wall. No landing on a wall this season',
    '+2.2 Backside lipslide on Flat bar. Builds on your Frontside boardslide, which is holding',
  ]);
});

it('opens the season of an expert with easy tricks', async () => {
  const lastSeasonEntries = EXPERT_ENTRIES.map(([trick, featureName, results]): LogEntry => [
    trick,
    featureName,
    results,
    '2026-03-01',
  ]);

  expect(await listTargetLines(lastSeasonEntries)).toEqual([
    '+6.3 50-50 on Flat box. No landing on a box this season',
    '+6.3 Straight air on Small kicker. Landed before, but not yet this season',
    '+6.3 Ollie on Small kicker. A basic that other tricks build on',
    '+6.3 Pipe carve on Mini pipe. No landing on a pipe this season',
    '+13.8 Boardslide on Flat box. Landed before, but not yet this season',
  ]);
});
