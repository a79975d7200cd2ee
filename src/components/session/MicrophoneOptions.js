import Headset from 'lucide-react-native/icons/headset';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { INPUT_MICS } from '../../constants/audio';
import { useAppStore } from '../../context/AppContext';
import { useModeRoute } from '../../hooks/useModeRoute';
import { useModeSettings } from '../../hooks/useModeSettings';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';

const ICON_BY_INPUT_MIC = { phone: Smartphone, headset: Headset };

/** The microphone choice of `mode`. The mark follows the input that is really in use. */
export function MicrophoneOptions({ mode, onSelect }) {
  const { t } = useTranslation();
  const [, updateSettings] = useModeSettings(mode);
  const route = useModeRoute(mode);
  const availableMics = useAppStore(
    'device',
    state => state.availableRoutes.inputMics,
  );

  return (
    <ListGroup role="radiogroup">
      {INPUT_MICS.map(inputMic => {
        const isAvailable = availableMics.includes(inputMic);
        return (
          <OptionRow
            key={inputMic}
            icon={ICON_BY_INPUT_MIC[inputMic]}
            title={t(`audio.inputMics.${inputMic}`)}
            description={t(
              `inputMicHints.${isAvailable ? inputMic : 'unavailable'}`,
            )}
            isSelected={inputMic === route.inputMic}
            isDisabled={!isAvailable}
            onPress={() => {
              updateSettings({ inputMic });
              onSelect?.();
            }}
          />
        );
      })}
    </ListGroup>
  );
}
