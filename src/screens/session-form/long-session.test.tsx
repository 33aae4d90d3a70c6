import { screen } from '@testing-library/react-native';

import {
  buildAttemptRow,
  insertFeature,
  insertSession,
  insertSessionDraft,
  insertSpot,
} from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { spyOnRenders } from '../../../test/render-spy';
import { createTestDatabase } from '../../../test/test-database';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';
import { AttemptCard } from './attempt-card';

/** Opens a draft of 150 rows. The row with `invalidRowNumber` has no trick. */
async function renderLongSession(invalidRowNumber?: number) {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  const featureId = await insertFeature(database);
  const attempts = Array.from({ length: 150 }, (_, index) => {
    const row = buildAttemptRow({ featureId });
    return index + 1 === invalidRowNumber ? { ...row, trick: null } : row;
  });
  const draft = await insertSessionDraft(database, { spotId, attempts });
  await renderApp(database, `/session-form?draftId=${draft.id}`);
  await screen.findByLabelText('Attempt 1');
}

it('renders no attempt row for a keystroke', async () => {
  const renderSpy = spyOnRenders(AttemptCard);
  await renderLongSession();
  renderSpy.mockClear();

  await fillField('Notes', 'I');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('I');
  expect(renderSpy).not.toHaveBeenCalled();
});

it('renders only the row whose result changes', async () => {
  const renderSpy = spyOnRenders(AttemptCard);
  await renderLongSession();
  renderSpy.mockClear();

  await selectChip('Missed', 'Result of attempt 2');

  expect(renderSpy.mock.calls.map(([props]) => props.rowNumber)).toEqual([2]);
});

it('scrolls to the invalid row when Save is pressed', async () => {
  await renderLongSession(120);

  await pressButton('Save');

  expect(await screen.findByLabelText('Attempt 120')).toHaveTextContent(/Pick a trick/);
});

it('opens at the row that Log attempt here adds', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSession(database, { attempts: Array.from({ length: 150 }, () => ({ featureId })) });
  await renderApp(database, `/features/${featureId}`);

  await pressButton('Log attempt here');

  expect(await screen.findByLabelText('Attempt 151')).toBeOnTheScreen();
});
