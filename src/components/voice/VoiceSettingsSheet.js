import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useModeSettings } from '../../hooks/useModeSettings';
import { getVoiceSettings } from '../../services/playback/getVoiceSettings';
import { ListGroup } from '../common/ListGroup';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { CatchUpRow } from './CatchUpRow';
import { SpeedSlider } from './SpeedSlider';
import { VoiceOptions } from './VoiceOptions';

/** Changes the speed, catch-up and voice of a live `mode`. `children` come first. */
export function VoiceSettingsSheet({ mode, title, onClose, children }) {
  const { t } = useTranslation();
  const [settings, updateSettings] = useModeSettings(mode);
  const speed = useAppStore(
    'preferences',
    state => getVoiceSettings(state, mode).speed,
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        <SpeedSlider
          speed={speed}
          onChange={value => updateSettings({ speed: value })}
        />
        {mode === 'interpreter' && (
          <CatchUpRow isOn={settings.catchUp} onChange={updateSettings} />
        )}
      </ListGroup>
      <SectionTitle>{t('voice.title')}</SectionTitle>
      <VoiceOptions
        language={settings.targetLang}
        voiceId={settings.voiceId}
        speed={speed}
        onSelect={voiceId => updateSettings({ voiceId })}
      />
    </Sheet>
  );
}
