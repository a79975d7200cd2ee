import { screen } from '@testing-library/react-native';
import { speakPhrase, startInterpreter } from '../liveSteps';
import { openTab, pressControl, pressElement } from '../renderApp';

it('check 9: keeps only the one of three phrases that was saved in Review', async () => {
  const app = await startInterpreter();
  await speakPhrase(app, 'El tren sale a las nueve.');
  await speakPhrase(app, 'La puerta está a la derecha.');
  await speakPhrase(app, 'Gracias por su visita.');
  await pressControl('Stop');
  await pressElement(screen.getAllByRole('checkbox', { name: 'Save' })[1]);
  await pressControl('Close');
  await openTab('Saved');

  expect(screen.getAllByRole('button', { name: 'Speak' })).toHaveLength(1);
  expect(screen.getByText('La puerta está a la derecha.')).toBeOnTheScreen();
});
