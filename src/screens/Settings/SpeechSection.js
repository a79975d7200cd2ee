import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Text } from '../../components/common/Text';
import { SpeedSlider } from '../../components/voice/SpeedSlider';
import { DefaultVoiceSheet } from './DefaultVoiceSheet';
import { useDefaultVoice } from './useDefaultVoice';
import { usePreference } from '../../hooks/usePreference';

export function SpeechSection() {
  const { t } = useTranslation();
  const [speed, setSpeed] = usePreference('defaultSpeed');
  const voice = useDefaultVoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const voiceSummary = voice
    ? `${voice.name} · ${t(`languages.${voice.language}`)}`
    : t('voice.automatic');

  return (
    <>
      <SectionTitle>{t('settings.speech')}</SectionTitle>
      <ListGroup>
        <ListRow
          icon={AudioLines}
          title={t('settings.defaultVoice')}
          value={voiceSummary}
          onPress={() => setIsSheetOpen(true)}
        />
        <SpeedSlider speed={speed} onChange={setSpeed} />
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t('settings.defaultsNote')}
      </Text>
      {isSheetOpen && (
        <DefaultVoiceSheet
          voice={voice}
          speed={speed}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
