import { screen } from '@testing-library/react-native';
import { expectBalance } from '../liveSteps';
import { pressControl, renderApp, runAction } from '../renderApp';
import {
  buySmallestPack,
  createFakeWithStoredData,
  openMinutes,
} from '../savedSteps';
import { recordUsage } from '../storage/launchDataStores';

it('check 1: shows 20:00 and one starter entry on the first launch', async () => {
  await renderApp();
  await openMinutes();

  expect(screen.getByText('20:00')).toBeOnTheScreen();
  expect(screen.getByText('Included minutes')).toBeOnTheScreen();
  expect(screen.getAllByText(/^[+−]\d/)).toEqual([screen.getByText('+20:00')]);
});

it('check 11: credits a pack once, and enables Start', async () => {
  const fake = await createFakeWithStoredData(app => recordUsage(app, 1200));
  const { controls } = await renderApp(fake);
  expectBalance('00:00');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

  await pressControl('Add minutes');
  await buySmallestPack();
  await pressControl('Close');
  expectBalance('60:00');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();

  await runAction(() => controls.billing.replayTransaction());
  expectBalance('60:00');
});
