import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { VoiceOptions } from '../../components/voice/VoiceOptions';
import { useVoices } from '../../hooks/useVoices';

export function VoiceRow({ language, voiceId, speed, onChange }) {
  const { t } = useTranslation();
  const voices = useVoices(language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const voice = voices?.find(({ id }) => id === voiceId);
  const isVoiceMissing = voiceId !== null && voices?.length > 0 && !voice;

  return (
    <>
      <ListRow
        icon={AudioLines}
        iconTone={isVoiceMissing ? 'warning' : 'primary'}
        title={t('voice.title')}
        value={voice?.name ?? t('voice.automatic')}
        description={isVoiceMissing ? t('setupEditor.voiceMissing') : null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('voice.title')} onClose={() => setIsSheetOpen(false)}>
          <VoiceOptions
            language={language}
            voiceId={voiceId}
            speed={speed}
            onSelect={onChange}
          />
        </Sheet>
      )}
    </>
  );
}
