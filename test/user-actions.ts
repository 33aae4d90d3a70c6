import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Confirmation, TextFile } from '../src/services/services';
import { buildPickedFile, type TestServices } from './test-services';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** `groupLabel` selects among groups that have a chip with the same `name`. */
export async function selectChip(name: string, groupLabel?: string) {
  const container = groupLabel ? within(await screen.findByLabelText(groupLabel)) : screen;
  await fireEvent.press(await container.findByRole('radio', { name }));
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for a confirmation dialog and returns the most recent one. */
export async function findConfirmation(services: TestServices): Promise<Confirmation> {
  await waitFor(() => expect(services.showConfirmation).toHaveBeenCalled());
  return services.showConfirmation.mock.lastCall[0];
}

export async function pressConfirmationAction(services: TestServices, label: string) {
  const { actions } = await findConfirmation(services);
  const action = actions.find((candidate) => candidate.label === label);
  if (!action) throw new Error(`confirmation has no action with label ${label}`);
  await act(async () => action.onPress());
}

/** The test renderer has no layout pass, and the map draws nothing until it has a size. */
export async function layOutMap(layout = { width: 400, height: 600 }) {
  await fireEvent(await screen.findByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
}

/** The test renderer has no layout pass, and a chart draws nothing until it has a width. */
export async function layOutChart(name: string | RegExp) {
  const chart = await screen.findByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 256 } } });
  return chart;
}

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
