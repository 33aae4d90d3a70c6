import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature } from '../../../test/factories';
import { readFixture } from '../../../test/read-fixture';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { findSharedFile, pickFile, pressButton } from '../../../test/user-actions';

async function renderSpotLibrary() {
  const database = await createTestDatabase();
  await insertFeature(database);
  return renderApp(database, '/spots');
}

async function previewSpotFile() {
  const services = await renderApp(await createTestDatabase(), '/your-data');
  await pickFile(services, 'Import spot', readFixture('spot-v1.json'));
}

it("shares a spot's layout as a file", async () => {
  const services = await renderSpotLibrary();

  await pressButton('Share spot');

  expect(await findSharedFile(services)).toMatchObject({
    name: 'spot-north-park.json',
    text: expect.stringContaining('Flat box'),
  });
});

it('shows an error toast when sharing fails', async () => {
  const services = await renderSpotLibrary();
  services.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share spot');

  await waitFor(() =>
    expect(services.showToast).toHaveBeenCalledWith("Couldn't share the spot", 'error'),
  );
});

it("previews a spot file's features", async () => {
  await previewSpotFile();

  expect(await screen.findByText('Down-flat-down')).toBeOnTheScreen();
  expect(screen.getByText('A new spot with 2 features')).toBeOnTheScreen();
});

it('opens the map of an imported spot', async () => {
  await previewSpotFile();

  await pressButton('Import');

  expect(await screen.findByText('2 features · 0% covered')).toBeOnTheScreen();
});
