import { screen, waitFor } from '@testing-library/react-native';

import { readFixture } from '../../../test/read-fixture';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { buildPickedFile, type TestServices } from '../../../test/test-services';
import { pickFile, pressButton } from '../../../test/user-actions';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp(await createTestDatabase(), '/your-data');
});

it.each([
  ['Restore backup', 209_715_201, 'A backup can be up to 200 MB.'],
  ['Import CSV', 26_214_401, 'A CSV file can be up to 25 MB.'],
  ['Import spot', 1_048_577, 'A spot file can be up to 1 MB.'],
])('%s refuses %d bytes without reading them', async (buttonName, byteCount, expectedLimit) => {
  const file = { ...buildPickedFile(''), byteCount };
  services.pickFile.mockResolvedValue(file);

  await pressButton(buttonName);

  expect(await screen.findByText(`This file is too large. ${expectedLimit}`)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('accepts a file of exactly the maximum size', async () => {
  await pickFile(services, 'Import spot', readFixture('spot-v1.json').padEnd(1_048_576));

  expect(await screen.findByText('Import North Park?')).toBeOnTheScreen();
});

it('releases the temporary copy of a refused file', async () => {
  const file = { ...buildPickedFile(''), byteCount: 2_000_000 };
  services.pickFile.mockResolvedValue(file);

  await pressButton('Import spot');
  await screen.findByRole('alert');

  expect(file.release).toHaveBeenCalledTimes(1);
});

it('shows no error when the rider cancels the picker', async () => {
  await pressButton('Import CSV');

  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect(services.pickFile).toHaveBeenCalled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('shows an error when the picker fails', async () => {
  services.pickFile.mockRejectedValue(new Error('provider is offline'));

  await pressButton('Import CSV');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't open that file/);
});

it('renders the progress before the work starts', async () => {
  await pressButton('Export CSV');

  expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
  expect(services.shareFile).not.toHaveBeenCalled();
});

it('opens one picker for two presses', async () => {
  services.pickFile.mockReturnValue(new Promise(() => undefined));

  await pressButton('Import CSV');
  await pressButton('Import CSV');

  await waitFor(() => expect(services.pickFile).toHaveBeenCalledTimes(1));
});
