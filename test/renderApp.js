import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { TAB_ROLE } from '../src/navigation/tabs';

/** Advances the fake clock, and lets the app react to everything that happens. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a fake's event, and lets the app react to it. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

/** Renders the whole app on `fake`, and returns it as `{platform, controls}`. */
export async function renderApp(fake = createFakePlatform()) {
  render(<App platform={fake.platform} />);
  await advanceTime(0);
  return fake;
}

/** Closes the app and opens it again on the same phone. */
export async function relaunchApp(fake) {
  screen.unmount();
  await advanceTime(0);
  return renderApp(fake);
}

export function pressElement(element) {
  return runAction(() => fireEvent.press(element));
}

/** Presses the only visible control with `role` and the accessible `name`. */
export function pressControl(name, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name) {
  return pressElement(getTab(name));
}

/** Adjusts the speed by one step, as a screen reader does. */
export function increaseSpeed() {
  return runAction(() =>
    fireEvent(
      screen.getByRole('adjustable', { name: 'Speed' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    ),
  );
}

export function typeText(label, text) {
  return runAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}
