import { fireEvent, screen } from '@testing-library/react-native';
import { speakPhrase, startInterpreter } from '../liveSteps';
import { advanceTime, pressControl, renderApp, runAction } from '../renderApp';

const TAP_EVENT = { nativeEvent: { pageX: 300, pageY: 700 } };

/** Taps the named controls, which appear at the same position, `intervalMs` apart. */
async function tapSamePosition(controls, intervalMs) {
  for (const [name, role = 'button'] of controls) {
    await runAction(() =>
      fireEvent.press(screen.getByRole(role, { name }), TAP_EVENT),
    );
    await advanceTime(intervalMs);
  }
  await advanceTime(1000);
}

it('keeps the session when the second tap on Start lands on Stop', async () => {
  await renderApp();
  await tapSamePosition([['Start'], ['Stop']], 150);
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('stops the session on a separate tap at the same position', async () => {
  await renderApp();
  await tapSamePosition([['Start'], ['Stop']], 600);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('keeps the favorite when Save is tapped twice', async () => {
  await speakPhrase(await startInterpreter(), 'Bienvenidos a la Alhambra.');
  await pressControl('Stop');
  await tapSamePosition(
    [
      ['Save', 'checkbox'],
      ['Saved', 'checkbox'],
    ],
    150,
  );
  expect(screen.getByRole('checkbox')).toBeChecked();
});
