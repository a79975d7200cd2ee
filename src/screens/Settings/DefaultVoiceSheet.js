import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { VoiceOptions } from '../../components/voice/VoiceOptions';
import { useModeSettings } from '../../hooks/useModeSettings';
import { findLanguages } from '../../i18n/findLanguages';
import { usePreference } from '../../hooks/usePreference';

/** Chooses the default voice among those of one language. `voice` is the current one, or null. */
export function DefaultVoiceSheet({ voice, speed, onClose }) {
  const { t, i18n } = useTranslation();
  const [voiceId, setVoiceId] = usePreference('defaultVoiceId');
  const [{ targetLang }] = useModeSettings('interpreter');
  const [language, setLanguage] = useState(voice?.language ?? targetLang);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const getLanguageName = code => t(`languages.${code}`);

  if (isChoosingLanguage) {
    const codes = findLanguages({ t, uiLanguage: i18n.language, query: '' });
    return (
      <OptionSheet
        title={t('settings.voiceLanguage')}
        options={codes.map(code => ({
          value: code,
          title: getLanguageName(code),
        }))}
        selectedValue={language}
        onSelect={setLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    );
  }
  return (
    <Sheet title={t('settings.defaultVoice')} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        {voice
          ? t('settings.voiceNote_chosen', {
              voice: voice.name,
              language: getLanguageName(voice.language),
            })
          : t('settings.voiceNote')}
      </Text>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('settings.voiceLanguage')}
          value={getLanguageName(language)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ListGroup>
      <SectionTitle>
        {t('settings.voicesOf', { language: getLanguageName(language) })}
      </SectionTitle>
      <VoiceOptions
        language={language}
        voiceId={voiceId}
        speed={speed}
        onSelect={setVoiceId}
      />
    </Sheet>
  );
}
