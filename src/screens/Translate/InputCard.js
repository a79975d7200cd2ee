import ChevronDown from 'lucide-react-native/icons/chevron-down';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { useStyles } from '../../hooks/useStyles';
import { MAX_EDIT_CODE_UNITS } from '../../services/translation/limitTypedText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { InputFooter } from './InputFooter';

// The native field never lays out a huge paste, and still reports enough for it to be refused.
const NATIVE_MAX_LENGTH = 2 * MAX_EDIT_CODE_UNITS;

/** `language` is the chosen or detected language, or null. `layout` is from `useInputLayout`. */
export function InputCard({
  text,
  language,
  isDetected,
  layout,
  onChangeText,
  onChangeLanguage,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { inputHeight, isCompact, isFocused, setIsFocused } = layout;
  const languageName = t(
    language ? `languages.${language}` : 'translate.anyLanguage',
  );
  const hasFooter = !isCompact || text === '';

  return (
    <Card style={[styles.card, isFocused && styles.focused]}>
      <View style={styles.header}>
        <View style={styles.source}>
          {isDetected ? (
            <Chip
              tone="primary"
              label={t('translate.detected', { language: languageName })}
              trailingIcon={ChevronDown}
              onPress={onChangeLanguage}
              style={styles.chip}
            />
          ) : (
            <Text variant="overline" color="textSecondary" style={styles.chip}>
              {languageName}
            </Text>
          )}
        </View>
        {isFocused && (
          <IconButton
            icon={KeyboardOff}
            tone="plainPrimary"
            label={t('translate.hideKeyboard')}
            onPress={() => Keyboard.dismiss()}
          />
        )}
        {text !== '' && (
          <IconButton
            icon={X}
            label={t('translate.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <TextField
        multiline
        variant="input"
        label={t('translate.inputLabel')}
        placeholder={t('translate.placeholder')}
        language={text === '' ? null : language}
        value={text}
        maxLength={NATIVE_MAX_LENGTH}
        textAlignVertical="top"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ height: inputHeight }}
      />
      {hasFooter && <InputFooter text={text} onChangeText={onChangeText} />}
    </Card>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
    focused: { borderColor: palette.primary },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TOUCH_SIZE,
      marginRight: -spacing.md,
    },
    source: { flex: 1, flexDirection: 'row' },
    chip: { flexShrink: 1 },
  });
