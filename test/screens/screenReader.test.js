import { startInterpreter } from '../liveSteps';
import { pressControl, renderApp, runAction } from '../renderApp';

it('moves the focus to the title of a sheet that opens', async () => {
  const { controls } = await renderApp();

  await pressControl('No setup');

  expect(controls.device.focusedElement.props.children).toBe('Setups');
});

it('announces why a session stopped', async () => {
  const { controls } = await startInterpreter();

  await runAction(controls.routeMonitor.emitInterruption);

  expect(controls.device.announcements).toEqual([
    'Stopped by a call or another app’s audio.',
  ]);
});
