import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Text } from '../../components/common/Text';
import { LanguageBar } from '../../components/language/LanguageBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { useAppStore } from '../../context/AppContext';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { useModeSettings } from '../../hooks/useModeSettings';
import { getSwappedPair } from '../../services/translation/getSwappedPair';
import { limitTypedText } from '../../services/translation/limitTypedText';
import { EmptyHint } from './EmptyHint';
import { InputCard } from './InputCard';
import { ResultCard } from './ResultCard';
import { TranslationBanner } from './TranslationBanner';
import { useInputLayout } from './useInputLayout';
import { useTypedTranslation } from './useTypedTranslation';

export function TranslateView() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useModeSettings('translate');
  const conversation = useAppStore('preferences', state => state.conversation);
  const [{ text, overflow }, setInput] = useState({ text: '', overflow: null });
  const translation = useTypedTranslation(text, settings);
  const layout = useInputLayout();
  const { status, sourceLang, phrase } = translation;
  const { targetLang } = settings;
  const openPicker = useLanguagePicker({
    mode: 'translate',
    sourceLang: sourceLang ?? settings.sourceLang,
    targetLang,
    onChange: updateSettings,
  });

  function exchangeLanguages() {
    const fallbackLanguages = [
      conversation.targetLang,
      conversation.sourceLang,
    ];
    updateSettings(
      getSwappedPair({ sourceLang, targetLang }, fallbackLanguages),
    );
    if (status === 'translated') {
      setInput(limitTypedText(text, phrase.translatedText));
    }
  }

  return (
    <ScrollContent onLayout={layout.handleLayout}>
      {!layout.isCompact && (
        <LanguageBar
          mode="translate"
          sourceLang={settings.sourceLang}
          targetLang={targetLang}
          onChange={updateSettings}
          onSwap={exchangeLanguages}
        />
      )}
      <InputCard
        text={text}
        language={sourceLang}
        isDetected={translation.isDetected}
        layout={layout}
        onChangeText={editedText => setInput(limitTypedText(text, editedText))}
        onChangeLanguage={() => openPicker('sourceLang')}
      />
      {overflow && (
        <Banner
          message={t(`translate.overflow.${overflow}`, {
            limit: MAX_TEXT_LENGTH,
          })}
        />
      )}
      <TranslationBanner
        translation={translation}
        onChangeLanguage={openPicker}
      />
      {['translating', 'translated'].includes(status) && (
        <ResultCard
          phrase={phrase}
          targetLang={targetLang}
          isLoading={status === 'translating'}
          isCompact={layout.isCompact}
        />
      )}
      {status === 'empty' && <EmptyHint isInputFocused={layout.isFocused} />}
      <Text variant="footnote" color="textSecondary" isCentered>
        {t('translate.free')}
      </Text>
    </ScrollContent>
  );
}
