import { screen, waitFor } from '@testing-library/react-native';

import { insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { pressButton } from '../../../test/user-actions';

it('copies the text of the preview', async () => {
  const database = await createTestDatabase();
  await insertSession(database);
  const services = await renderApp(database, '/summary');

  await pressButton('Copy');

  expect(screen.getByText(/Sessions: 1/)).toHaveTextContent(services.copyText.mock.lastCall[0]);
});

it('shows only an error toast when the clipboard fails', async () => {
  const services = await renderApp(await createTestDatabase(), '/summary');
  services.copyText.mockRejectedValue(new Error('clipboard is unavailable'));

  await pressButton('Copy');

  await waitFor(() =>
    expect(services.showToast.mock.calls).toEqual([["Couldn't copy, try again", 'error']]),
  );
});
