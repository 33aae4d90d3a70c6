import { insertQuickLogRow, insertSession, setPreferences } from './factories';
import { renderApp } from './render-app';
import { createTestDatabase } from './test-database';

/** Each route's URL, and text that it shows once its data is read. */
export const ROUTES: [string, string | RegExp][] = [
  ['/', '1 feature · 100% covered'],
  ['/tricks', 'Indy'],
  ['/style', '13.7 points to Park Regular'],
  ['/progress', '1 session'],
  ['/more', 'Summary card'],
  ['/spots', '1 feature · 100% covered'],
  ['/spots/:spotId', '1 feature · 100% covered'],
  ['/spot-form?spotId=:spotId', 'Save'],
  ['/features?spotId=:spotId', 'Flat box'],
  ['/features/:featureId', 'Low risk'],
  ['/feature-form?spotId=:spotId', 'Save'],
  ['/tricks/:trickId', 'Indy'],
  ['/trick-form?trickId=:trickId', 'Save'],
  ['/quick-log', 'Indy'],
  ['/sessions', 'Icy landings'],
  ['/session-form?sessionId=:sessionId', 'Indy'],
  ['/session-review?sessionId=:sessionId', '100%'],
  ['/summary', /Sessions: 1/],
  ['/profile', /November to October/],
  ['/settings', /19\.7 ft/],
  ['/your-data', '1 session logged so far'],
];

export async function renderPopulatedApp(urlPattern: string) {
  const database = await createTestDatabase();
  await setPreferences(database, { units: 'imperial', seasonStartMonth: 11 });
  const { featureId, trickId } = await insertQuickLogRow(database, 'Indy');
  const session = await insertSession(database, {
    notes: 'Icy landings',
    attempts: [{ featureId }],
  });
  const url = urlPattern
    .replace(':spotId', session.spotId)
    .replace(':featureId', featureId)
    .replace(':trickId', trickId)
    .replace(':sessionId', session.id);
  await renderApp(database, url);
}
