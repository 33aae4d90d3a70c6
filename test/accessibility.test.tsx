import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';

import { calculateContrastRatio } from './contrast';
import { renderPopulatedApp, ROUTES } from './routes';
import { pressButton } from './user-actions';

/** Every route, and the states that only a sequence of presses reaches. */
const STATES = [
  ...ROUTES.map(([url, expectedText]) => ({ url, buttonNames: [], expectedText })),
  { url: '/', buttonNames: ['Edit layout'], expectedText: 'Kinked rail' },
  { url: '/quick-log', buttonNames: ['Missed', 'Add a mark'], expectedText: '10' },
  { url: '/quick-log', buttonNames: ['Add to line'], expectedText: 'Box, Low risk' },
  { url: '/quick-log', buttonNames: ['Add to line', 'Flat box'], expectedText: '50-50' },
];

function listControls() {
  // Every Pressable renders a host view with onClick.
  return screen.container.queryAll(({ type, props }) => type === 'TextInput' || props.onClick);
}

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props.accessibilityLabel ?? props['aria-label'],
  };
}

/** The colour that `element`, or its nearest ancestor with one, has for the style property. */
function getEffectiveColor(element, propertyName) {
  const color = StyleSheet.flatten(element.props.style)?.[propertyName] ?? 'transparent';
  return color === 'transparent' ? getEffectiveColor(element.parent, propertyName) : color;
}

function describeText(element) {
  const color = getEffectiveColor(element, 'color');
  const backgroundColor = getEffectiveColor(element, 'backgroundColor');
  const ratio = calculateContrastRatio(color, backgroundColor);
  return { text: String(element.props.children), color, backgroundColor, ratio };
}

describe.each(STATES)('$url after pressing $buttonNames', ({ url, buttonNames, expectedText }) => {
  async function renderState() {
    await renderPopulatedApp(url);
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await screen.findByText(expectedText);
  }

  it('gives every control a role and a label', async () => {
    await renderState();

    const controls = listControls().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  it.each(['light', 'dark'])('has a text contrast of 4.5:1 in the %s theme', async (scheme) => {
    jest.mocked(useColorScheme).mockReturnValue(scheme);
    await renderState();

    const texts = screen.getAllByText(/./).map(describeText);

    expect(texts.filter(({ ratio }) => !(ratio >= 4.5))).toEqual([]);
  });
});
