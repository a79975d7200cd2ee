import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { DETECT_LANGUAGE } from '../../constants/languages';
import { useAppStore, usePlatform } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFavoriteToggle } from '../../hooks/useFavoriteToggle';
import { useTextPlayback } from '../../hooks/useTextPlayback';
import { spacing } from '../../theme/metrics';
import { FullScreenText } from './FullScreenText';

const PLAYBACK_ITEM_ID = 'typedTranslation';

function SpeakButton({ text, language }) {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const stopText = useAppStore('playback', state => state.stopText);
  const { isPlaying, togglePlayback } = useTextPlayback({
    id: PLAYBACK_ITEM_ID,
    text,
    language,
    mode: 'translate',
  });
  const buttonProps = {
    tone: 'primarySolid',
    icon: isPlaying ? Square : Volume2,
    isIconFilled: isPlaying,
    label: t(isPlaying ? 'common.stop' : 'translate.speak'),
    onPress: togglePlayback,
  };

  // Speech ends when its text, and with it the Stop button, leaves the screen.
  useEffect(() => () => stopText(PLAYBACK_ITEM_ID), [stopText, text]);

  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button size="small" {...buttonProps} />
  );
}

function SaveButton({ phrase, isOutdated }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isSaved, toggleFavorite } = useFavoriteToggle(phrase);

  async function handlePress() {
    const isWritten = await toggleFavorite();
    if (isWritten) {
      showToast(isSaved ? null : { message: t('translate.savedToFavorites') });
    }
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      icon={Bookmark}
      isIconFilled={isSaved}
      tone="primaryOnSurface"
      label={t(isSaved ? 'common.saved' : 'common.save')}
      // A favorite needs a source language, and text without letters has no detected one.
      isDisabled={isOutdated || phrase.sourceLang === DETECT_LANGUAGE}
      onPress={handlePress}
    />
  );
}

/** Speak, full screen, Copy and Save. `isOutdated` means that the input has changed since `phrase`. */
export function ResultActions({ phrase, isOutdated }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const showToast = useShowToast();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { translatedText, targetLang } = phrase;

  function copyTranslation() {
    device.setClipboardText(translatedText);
    showToast({ message: t('translate.copied') });
  }

  return (
    <View style={styles.actions}>
      <View style={styles.leading}>
        <SpeakButton text={translatedText} language={targetLang} />
      </View>
      <IconButton
        icon={Maximize2}
        tone="primaryOnSurface"
        label={t('translate.fullScreen')}
        onPress={() => setIsFullScreen(true)}
      />
      <IconButton
        icon={Copy}
        tone="primaryOnSurface"
        label={t('translate.copy')}
        onPress={copyTranslation}
      />
      <SaveButton phrase={phrase} isOutdated={isOutdated} />
      {isFullScreen && (
        <FullScreenText
          text={translatedText}
          language={targetLang}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leading: { flex: 1, alignItems: 'flex-start' },
});
