import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useModeSettings } from '../../hooks/useModeSettings';
import { getVoiceSettings } from '../../services/playback/getVoiceSettings';
import { ListGroup } from '../common/ListGroup';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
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
          <SwitchRow
            title={t('voice.catchUp')}
            description={t('voice.catchUpDescription')}
            isOn={settings.catchUp}
            onChange={catchUp => updateSettings({ catchUp })}
          />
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
