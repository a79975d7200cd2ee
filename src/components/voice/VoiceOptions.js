import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useTextPlayback } from '../../hooks/useTextPlayback';
import { useVoices } from '../../hooks/useVoices';
import { PANEL_PROMPTS } from '../../i18n/panelPrompts';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { Text } from '../common/Text';

/** Lists the voices of `language` with a preview at `speed`. A null `voiceId` is Automatic. */
export function VoiceOptions({ language, voiceId, speed, onSelect }) {
  const { t } = useTranslation();
  const voices = useVoices(language) ?? [];
  const defaultVoiceId = useAppStore(
    'preferences',
    state => state.defaultVoiceId,
  );
  const { isPlaying, togglePlayback } = useTextPlayback({
    id: 'voicePreview',
    text: PANEL_PROMPTS[language].voiceSample,
    language,
    mode: 'translate',
    voiceSettings: { preferredVoiceIds: [voiceId, defaultVoiceId], speed },
  });

  if (voices.length === 0) {
    return (
      <Text color="textSecondary">
        {t('playback.noVoice', { language: t(`languages.${language}`) })}
      </Text>
    );
  }
  return (
    <>
      <ListGroup role="radiogroup">
        <OptionRow
          title={t('voice.automatic')}
          isSelected={!voices.some(voice => voice.id === voiceId)}
          onPress={() => onSelect(null)}
        />
        {voices.map(voice => (
          <OptionRow
            key={voice.id}
            title={voice.name}
            description={t(`voice.quality.${voice.quality}`)}
            isSelected={voice.id === voiceId}
            onPress={() => onSelect(voice.id)}
          />
        ))}
      </ListGroup>
      <Button
        size="small"
        tone="primary"
        icon={isPlaying ? Square : Volume2}
        label={t(isPlaying ? 'voice.stopPreview' : 'voice.preview')}
        onPress={togglePlayback}
      />
    </>
  );
}
