import { setStringAsync } from 'expo-clipboard';

import { copyText } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('puts the text on the clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await copyText('Summary');

  expect(setStringAsync).toHaveBeenCalledWith('Summary');
});

it('rejects when the clipboard returns false', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(copyText('Summary')).rejects.toThrow('setStringAsync returned false');
});
