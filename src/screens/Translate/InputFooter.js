import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { Text } from '../../components/common/Text';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { usePlatform } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { splitCharacters } from '../../utils/splitCharacters';
import { appendText } from '../../services/translation/typedText';

/** The Paste button and the character count. */
export function InputFooter({ text, onChangeText }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const showToast = useShowToast();
  const characterCount = useMemo(() => splitCharacters(text).length, [text]);
  const counts = { used: characterCount, limit: MAX_TEXT_LENGTH };

  async function pasteText() {
    // iOS reports a declined paste as an empty clipboard, so one message covers every case.
    const clipboardText = await device.getClipboardText().catch(() => '');
    if (/\S/.test(clipboardText)) {
      onChangeText(appendText(text, clipboardText));
    } else {
      showToast({ message: t('translate.nothingToPaste') });
    }
  }

  return (
    <View style={styles.footer}>
      <Chip
        icon={ClipboardPaste}
        label={t('translate.paste')}
        onPress={pasteText}
      />
      <Text
        variant="badge"
        color={characterCount < MAX_TEXT_LENGTH ? 'textSecondary' : 'warning'}
        hasTabularDigits
        aria-label={t('translate.characterCountLabel', counts)}
      >
        {t('translate.characterCount', counts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
