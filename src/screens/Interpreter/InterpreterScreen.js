import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout/TabScreen';
import { SessionControls } from '../../components/session/SessionControls';
import { useAppStore } from '../../context/AppContext';
import { selectActiveMode } from '../../stores/sessionSelectors';
import { LiveView } from './LiveView';
import { ReadyView } from './ReadyView';

export function InterpreterScreen() {
  const { t } = useTranslation();
  const isRunning = useAppStore('session', selectActiveMode) === 'interpreter';
  return (
    <TabScreen
      title={t('modes.interpreter')}
      footer={<SessionControls mode="interpreter" />}
    >
      {isRunning ? <LiveView /> : <ReadyView />}
    </TabScreen>
  );
}
