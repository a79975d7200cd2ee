import Cast from 'lucide-react-native/icons/cast';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OptionRow } from '../../components/common/OptionRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { MicrophoneOptions } from '../../components/session/MicrophoneOptions';
import { VoiceSettingsSheet } from '../../components/voice/VoiceSettingsSheet';
import { OUTPUT_ROUTES_BY_MODE } from '../../constants/audio';
import { useModeSettings } from '../../hooks/useModeSettings';
import { useSystemScreens } from '../../hooks/useSystemScreens';

const ICON_BY_OUTPUT_ROUTE = { speaker: Volume2, automatic: Headphones };

export function AudioSheet({ onClose }) {
  const { t } = useTranslation();
  const { openRoutePicker } = useSystemScreens();
  const [settings, updateSettings] = useModeSettings('conversation');
  // The loudspeaker always pairs with the phone's microphone.
  const usesConnectedDevice = settings.outputRoute !== 'speaker';

  return (
    <VoiceSettingsSheet
      mode="conversation"
      title={t('conversation.audio')}
      onClose={onClose}
    >
      <SectionTitle>{t('audio.listenOn')}</SectionTitle>
      <ListGroup>
        {OUTPUT_ROUTES_BY_MODE.conversation.map(outputRoute => (
          <OptionRow
            key={outputRoute}
            icon={ICON_BY_OUTPUT_ROUTE[outputRoute]}
            title={t(`audio.outputRoutes.${outputRoute}`)}
            isSelected={outputRoute === settings.outputRoute}
            onPress={() => updateSettings({ outputRoute })}
          />
        ))}
        {usesConnectedDevice && (
          <ListRow
            icon={Cast}
            title={t('conversation.chooseDevice')}
            onPress={openRoutePicker}
          />
        )}
      </ListGroup>
      {usesConnectedDevice && (
        <>
          <SectionTitle>{t('audio.microphone')}</SectionTitle>
          <MicrophoneOptions mode="conversation" />
        </>
      )}
    </VoiceSettingsSheet>
  );
}
