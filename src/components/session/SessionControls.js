import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../context/AppContext';
import { selectActiveMode } from '../../stores/sessionSelectors';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { StartControls } from './StartControls';

/** The footer of a live mode: Start, or Pause and Stop while `mode` runs. */
export function SessionControls({ mode }) {
  const { t } = useTranslation();
  const { startSession, stopSession, setPaused } =
    useStores().session.getState();
  const isRunning = useAppStore('session', selectActiveMode) === mode;
  const isStarting = useAppStore(
    'session',
    session => session.state === 'starting',
  );
  const isPaused = useAppStore(
    'session',
    session => session.state === 'paused',
  );

  if (!isRunning) {
    return (
      <StartControls
        mode={mode}
        label={t('session.start')}
        onStart={() => startSession(mode)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        tone={isPaused ? 'primarySolid' : 'primary'}
        icon={isPaused ? Play : Pause}
        isIconFilled
        label={t(isPaused ? 'session.resume' : 'session.pause')}
        isDisabled={isStarting}
        onPress={() => setPaused(!isPaused)}
      />
      <Button
        tone="dangerSolid"
        icon={Square}
        isIconFilled
        label={t('common.stop')}
        onPress={() => stopSession()}
      />
    </ButtonRow>
  );
}
