import { useCallback, useEffect, useState } from 'react';
import App from '../App';
import { DevLayout } from './controlPanel/DevLayout';
import { ControlPanel } from './controlPanel/ControlPanel';
import { createDevPlatform } from './createDevPlatform';

/** Renders `App` on the fakes. `onBeforeLaunch(controls)` runs before it mounts. */
export function DevRoot({ isPanelHidden = false, onBeforeLaunch }) {
  const [devPlatform, setDevPlatform] = useState(null);

  const launchApp = useCallback(async () => {
    const nextPlatform = await createDevPlatform();
    onBeforeLaunch?.(nextPlatform.controls);
    setDevPlatform(nextPlatform);
  }, [onBeforeLaunch]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  async function resetApp() {
    setDevPlatform(null);
    await devPlatform.eraseData();
    await launchApp();
  }

  if (!devPlatform) {
    return null;
  }
  const app = <App platform={devPlatform.platform} />;
  if (isPanelHidden) {
    return app;
  }
  return (
    <DevLayout
      app={app}
      panel={
        <ControlPanel controls={devPlatform.controls} onReset={resetApp} />
      }
    />
  );
}
