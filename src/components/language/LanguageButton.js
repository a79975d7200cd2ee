import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SINGLE_LINE_PROPS } from '../../theme/typography';
import { PressableArea } from '../common/PressableArea';
import { Text } from '../common/Text';
import { LanguageAvatar } from './LanguageAvatar';

/** Shows `language` and opens the picker. `labelKey` names its role for a screen reader. */
export function LanguageButton({
  language,
  labelKey,
  tone,
  hasAvatar = true,
  variant = 'label',
  style,
  onPress,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = t(`languages.${language}`);

  return (
    <PressableArea
      aria-label={t(labelKey, { language: name })}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {hasAvatar && <LanguageAvatar language={language} tone={tone} />}
      <Text
        variant={variant}
        {...SINGLE_LINE_PROPS}
        numberOfLines={name.includes(' ') ? 2 : 1}
        style={styles.name}
      >
        {name}
      </Text>
      <View>
        <ChevronDown size={16} color={palette.textSecondary} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  name: { flexShrink: 1 },
});
