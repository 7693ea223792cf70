import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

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
