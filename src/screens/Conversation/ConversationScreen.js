import { useTranslation } from 'react-i18next';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { EndedSessionBanner } from '../../components/session/EndedSessionBanner';
import { SessionControls } from '../../components/session/SessionControls';
import { SessionNotice } from '../../components/session/SessionNotice';
import { MissingVoiceBanner } from '../../components/voice/MissingVoiceBanner';
import { useAppStore } from '../../context/AppContext';
import { useModeSettings } from '../../hooks/useModeSettings';
import { usePreference } from '../../hooks/usePreference';
import { selectActiveMode } from '../../stores/sessionSelectors';
import { ConversationBar } from './ConversationBar';
import { LivePanel } from './LivePanel';
import { ReadyPanel } from './ReadyPanel';
import { RouteButton } from './RouteButton';

export function ConversationScreen() {
  const { t } = useTranslation();
  const [{ sourceLang, targetLang }] = useModeSettings('conversation');
  const isRunning = useAppStore('session', selectActiveMode) === 'conversation';
  const [isRotated] = usePreference('isFarPanelRotated');
  const Panel = isRunning ? LivePanel : ReadyPanel;

  return (
    <TabScreen
      title={t('modes.conversation')}
      footer={<SessionControls mode="conversation" />}
    >
      <ScrollContent isDense>
        <EndedSessionBanner mode="conversation" />
        <MissingVoiceBanner language={targetLang} />
        <MissingVoiceBanner language={sourceLang} />
        <Panel
          side="targetLang"
          language={targetLang}
          tone="accent"
          isRotated={isRotated}
        />
        <ConversationBar isRunning={isRunning} />
        <Panel side="sourceLang" language={sourceLang} tone="primary">
          <RouteButton isRunning={isRunning} />
        </Panel>
        {isRunning && <SessionNotice />}
        {isRunning && <TranslationAttribution />}
      </ScrollContent>
    </TabScreen>
  );
}
