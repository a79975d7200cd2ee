import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { LanguageBar } from '../../components/language/LanguageBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EndedSessionBanner } from '../../components/session/EndedSessionBanner';
import { StartFacts } from '../../components/session/StartFacts';
import { MissingVoiceBanner } from '../../components/voice/MissingVoiceBanner';
import { useModeSettings } from '../../hooks/useModeSettings';
import { AudioRows } from './AudioRows';

export function ReadyView() {
  const { t } = useTranslation();
  const [{ sourceLang, targetLang }, updateSettings] =
    useModeSettings('interpreter');

  return (
    <ScrollContent>
      <EndedSessionBanner mode="interpreter" />
      <LanguageBar
        mode="interpreter"
        sourceLang={sourceLang}
        targetLang={targetLang}
        onChange={updateSettings}
      />
      <MissingVoiceBanner language={targetLang} />
      <EmptyState
        icon={Headphones}
        title={t('interpreter.readyTitle')}
        message={t('interpreter.readyMessage')}
      >
        <StartFacts mode="interpreter" />
      </EmptyState>
      <AudioRows />
    </ScrollContent>
  );
}
