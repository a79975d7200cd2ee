import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { CatchUpRow } from '../../components/voice/CatchUpRow';
import { SpeedSlider } from '../../components/voice/SpeedSlider';
import {
  EARPHONE_OUTPUT_TYPES,
  INPUT_MICS,
  OUTPUT_ROUTES_BY_MODE,
} from '../../constants/audio';
import { MODES } from '../../constants/modes';
import { useAppStore } from '../../context/AppContext';
import { ICON_BY_MODE } from '../../navigation/tabs';
import { PickerRow } from './PickerRow';
import { VoiceRow } from './VoiceRow';

function getMicrophoneNoteKey({ inputMic, outputRoute }, availableRoutes) {
  if (inputMic === 'headset' && outputRoute === 'speaker') {
    return 'setupEditor.speakerUsesPhoneMic';
  }
  return availableRoutes.inputMics.includes(inputMic)
    ? null
    : 'setupEditor.notConnected';
}

function getOutputNoteKey({ outputRoute }, availableRoutes) {
  const isDisconnected =
    EARPHONE_OUTPUT_TYPES.includes(outputRoute) &&
    !availableRoutes.outputs.some(output => output.type === outputRoute);
  return isDisconnected ? 'setupEditor.notConnected' : null;
}

/** The mode and its audio settings. `draft` holds only the fields that its mode uses. */
export function SettingsFields({ draft, onChange }) {
  const { t } = useTranslation();
  const availableRoutes = useAppStore('device', state => state.availableRoutes);
  const speed = useAppStore(
    'preferences',
    state => draft.speed ?? state.defaultSpeed,
  );

  const createOptions = (values, keyPrefix) =>
    values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
  const getNoteProps = noteKey =>
    noteKey && { iconTone: 'warning', description: t(noteKey) };

  return (
    <>
      <ListGroup>
        <PickerRow
          icon={ICON_BY_MODE[draft.mode]}
          title={t('setupEditor.mode')}
          options={createOptions(MODES, 'modes')}
          selectedValue={draft.mode}
          onChange={mode => onChange({ mode })}
        />
        {'inputMic' in draft && (
          <PickerRow
            icon={Mic}
            title={t('audio.microphone')}
            options={createOptions(INPUT_MICS, 'audio.inputMics')}
            selectedValue={draft.inputMic}
            onChange={inputMic => onChange({ inputMic })}
            {...getNoteProps(getMicrophoneNoteKey(draft, availableRoutes))}
          />
        )}
        {'outputRoute' in draft && (
          <PickerRow
            icon={Volume2}
            title={t('audio.listenOn')}
            options={createOptions(
              OUTPUT_ROUTES_BY_MODE[draft.mode],
              'audio.outputRoutes',
            )}
            selectedValue={draft.outputRoute}
            onChange={outputRoute => onChange({ outputRoute })}
            {...getNoteProps(getOutputNoteKey(draft, availableRoutes))}
          />
        )}
        <VoiceRow
          language={draft.targetLang}
          voiceId={draft.voiceId}
          speed={speed}
          onChange={voiceId => onChange({ voiceId })}
        />
      </ListGroup>
      <ListGroup>
        <SpeedSlider
          speed={speed}
          onChange={value => onChange({ speed: value })}
        />
        {'catchUp' in draft && (
          <CatchUpRow isOn={draft.catchUp} onChange={onChange} />
        )}
        {'autoTurn' in draft && (
          <SwitchRow
            title={t('audio.autoTurn')}
            description={t('audio.autoTurnDescription')}
            isOn={draft.autoTurn}
            onChange={autoTurn => onChange({ autoTurn })}
          />
        )}
      </ListGroup>
    </>
  );
}
