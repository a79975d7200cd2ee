import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { MicrophoneOptions } from '../../components/session/MicrophoneOptions';
import { VoiceSettingsSheet } from '../../components/voice/VoiceSettingsSheet';
import { useAppStore } from '../../context/AppContext';
import { useModeRoute } from '../../hooks/useModeRoute';
import { useModeSettings } from '../../hooks/useModeSettings';
import { useSystemScreens } from '../../hooks/useSystemScreens';
import { useVoices } from '../../hooks/useVoices';
import { isEarphoneOutput } from '../../services/audio/routes';
import { getVoiceSettings } from '../../services/playback/getVoiceSettings';
import { selectVoice } from '../../services/playback/selectVoice';

function useVoiceSummary(language) {
  const { t } = useTranslation();
  const voices = useVoices(language) ?? [];
  const preferences = useAppStore('preferences', state => state);
  const { preferredVoiceIds, speed } = getVoiceSettings(
    preferences,
    'interpreter',
  );
  const voice = selectVoice(voices, preferredVoiceIds);
  return [voice?.name, t('voice.speedValue', { speed })]
    .filter(Boolean)
    .join(' · ');
}

/** The route, microphone and voice that Start will use, each with its way to change it. */
export function AudioRows() {
  const { t } = useTranslation();
  const { openRoutePicker } = useSystemScreens();
  const [{ targetLang, outputRoute }] = useModeSettings('interpreter');
  const { inputMic, output, outputName } = useModeRoute('interpreter');
  const voiceSummary = useVoiceSummary(targetLang);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const hasEarphones = isEarphoneOutput(output);
  const isPreferredOutput = ['automatic', output.type].includes(outputRoute);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Headphones}
          iconTone={hasEarphones ? 'primary' : 'warning'}
          title={t('audio.listenOn')}
          value={hasEarphones ? outputName : t('interpreter.noEarphones')}
          description={
            isPreferredOutput
              ? null
              : t(`interpreter.preferredOutput.${outputRoute}`)
          }
          onPress={openRoutePicker}
        />
        <ListRow
          icon={Mic}
          title={t('audio.microphone')}
          value={t(`audio.inputMics.${inputMic}`)}
          onPress={() => setOpenSheet('microphone')}
        />
        <ListRow
          icon={Gauge}
          title={t('interpreter.voiceAndSpeed')}
          value={voiceSummary}
          onPress={() => setOpenSheet('voice')}
        />
      </ListGroup>
      {openSheet === 'microphone' && (
        <Sheet title={t('audio.microphone')} onClose={closeSheet}>
          <MicrophoneOptions mode="interpreter" onSelect={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'voice' && (
        <VoiceSettingsSheet
          mode="interpreter"
          title={t('interpreter.voiceAndSpeed')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
