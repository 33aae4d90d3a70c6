import { waitFor } from '@testing-library/react-native';

import type { TextFile } from '../src/services/services';
import { buildPickedFile } from './file-helpers';
import type { TestServices } from './test-services';
import { pressButton } from './user-actions';

/** Presses the button that opens the document picker, and picks a file with `content`. */
export async function pickFile(
  services: TestServices,
  buttonName: string,
  content: string | Uint8Array,
) {
  services.pickFile.mockResolvedValueOnce(buildPickedFile(content));
  await pressButton(buttonName);
}

/** Waits for the share sheet and returns its file. */
export async function findSharedFile(services: TestServices): Promise<TextFile> {
  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  return services.shareFile.mock.lastCall[0];
}
