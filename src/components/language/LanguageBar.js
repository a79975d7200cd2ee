import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DETECT_LANGUAGE } from '../../constants/languages';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { LanguageButton } from './LanguageButton';

// The name lengths that fit beside avatars at 360 pt, or alone at 320 pt: both in the bar, and one in half of it.
const MAX_PAIR_LENGTH = 16;
const MAX_HALF_WIDTH_NAME_LENGTH = 7;

/** `onChange` receives the changed languages. `onSwap` replaces the plain exchange of the two. */
export function LanguageBar({
  mode,
  sourceLang,
  targetLang,
  onChange,
  onSwap,
}) {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const openPicker = useLanguagePicker({
    mode,
    sourceLang,
    targetLang,
    onChange,
  });
  const [sourceLength, targetLength] = [sourceLang, targetLang].map(
    code => t(`languages.${code}`).length,
  );
  const hasAvatars =
    !isNarrow && sourceLength + targetLength <= MAX_PAIR_LENGTH;
  const isSmall = isNarrow && sourceLength + targetLength > MAX_PAIR_LENGTH;
  const variant = isSmall ? 'secondaryStrong' : 'label';
  const isSwapCentered =
    isSmall ||
    Math.max(sourceLength, targetLength) <= MAX_HALF_WIDTH_NAME_LENGTH;

  function exchangeLanguages() {
    onChange({ sourceLang: targetLang, targetLang: sourceLang });
  }

  return (
    <Card style={styles.bar}>
      <LanguageButton
        language={sourceLang}
        labelKey="languageBar.source"
        tone="primary"
        hasAvatar={hasAvatars}
        variant={variant}
        onPress={() => openPicker('sourceLang')}
        style={[styles.side, isSwapCentered && styles.equalWidth]}
      />
      <IconButton
        icon={ArrowLeftRight}
        iconSize={18}
        tone="primarySolid"
        label={t('languageBar.swap')}
        isDisabled={!onSwap && sourceLang === DETECT_LANGUAGE}
        onPress={onSwap ?? exchangeLanguages}
      />
      <LanguageButton
        language={targetLang}
        labelKey="languageBar.target"
        tone="accent"
        hasAvatar={hasAvatars}
        variant={variant}
        onPress={() => openPicker('targetLang')}
        style={[
          styles.side,
          styles.target,
          isSwapCentered && styles.equalWidth,
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  side: { flexGrow: 1, flexShrink: 1 },
  equalWidth: { flexBasis: 0 },
  target: { justifyContent: 'flex-end' },
});
