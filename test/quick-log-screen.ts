import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertQuickLogRow } from './factories';
import { renderApp } from './render-app';
import { createTestDatabase } from './test-database';

/** Opens Quick log on two rows: Nose press on Flat box, then Indy on Kicker. */
export async function renderQuickLog() {
  const database = await createTestDatabase();
  await insertQuickLogRow(database, 'Nose press', {
    name: 'Flat box',
    placement: { x: 500, y: 100, rotation: 0 },
  });
  await insertQuickLogRow(database, 'Indy', {
    name: 'Kicker',
    placement: { x: 500, y: 200, rotation: 0 },
  });
  const services = await renderApp(database, '/quick-log');
  await screen.findByText('No attempts today');
  return { database, services };
}

export async function pressRowButton(trickName: string, name: 'Landed' | 'Missed' | 'Remove') {
  const row = screen.getByLabelText(new RegExp(`^${trickName} on [^,]+$`));
  await fireEvent.press(within(row).getByRole('button', { name }));
}
