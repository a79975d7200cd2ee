import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { MAX_SETUP_NAME_LENGTH } from '../../constants/limits';
import { useStyles } from '../../hooks/useStyles';
import { splitCharacters } from '../../utils/splitCharacters';
import { radius, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { FieldError } from './FieldError';

/** Has no `maxLength`, which counts code units and would silently truncate a pasted name. */
export function NameField({ name, errorCode, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          errorCode && styles.invalid,
        ]}
      >
        <TextField
          variant="label"
          label={t('setupEditor.name')}
          placeholder={t('setupEditor.namePlaceholder')}
          value={name}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="off"
          enterKeyHint="done"
          style={styles.input}
        />
        <Text
          variant="secondary"
          color={errorCode === 'tooLong' ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          hasTabularDigits
        >
          {`${splitCharacters(name.trim()).length} / ${MAX_SETUP_NAME_LENGTH}`}
        </Text>
      </View>
      {errorCode && (
        <FieldError
          message={t(`setupEditor.errors.${errorCode}`, {
            limit: MAX_SETUP_NAME_LENGTH,
          })}
        />
      )}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    focused: { borderColor: palette.primary },
    invalid: { borderColor: palette.danger },
    input: { flex: 1, minHeight: 50 },
  });
