import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { LanguageBar } from '../../components/language/LanguageBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EndedSessionBanner } from '../../components/session/EndedSessionBanner';
import { StartStatus } from '../../components/session/StartStatus';
import { MissingVoiceBanner } from '../../components/voice/MissingVoiceBanner';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useModeSettings } from '../../hooks/useModeSettings';
import { AudioRows } from './AudioRows';

/** On a short screen the illustration gives way, so that the controls stay in view. */
function Instructions() {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  const statusLabels = <StartStatus mode="interpreter" />;

  if (isShort) {
    return (
      <>
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('interpreter.readyMessage')}
        </Text>
        {statusLabels}
      </>
    );
  }
  return (
    <EmptyState
      icon={Headphones}
      title={t('interpreter.readyTitle')}
      message={t('interpreter.readyMessage')}
    >
      {statusLabels}
    </EmptyState>
  );
}

export function ReadyView() {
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
      <Instructions />
      <AudioRows />
    </ScrollContent>
  );
}
