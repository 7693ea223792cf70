import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** react-native-sortables causes both: it passes web-only dependencies, and Jest's scroll view has no native tag. */
const SORTABLE_WARNING_PATTERN = /Dependencies should only be used on the web|animatedRef is not initialized/;

const printWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!SORTABLE_WARNING_PATTERN.test(String(message))) printWarning(message, ...details);
});

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Types `text` and waits for the debounce and the fake geocoder. */
export async function searchFor(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Search for a town or place'), text);
  await advanceTime();
  await advanceTime();
}

export async function performAction(label: string | RegExp, actionName: string) {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** The spoken labels of the pager's place pills, in order. */
export function getPillLabels(): string[] {
  return screen.queryAllByRole('tab').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
