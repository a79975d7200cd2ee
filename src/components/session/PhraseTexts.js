import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

/** A phrase's translation, or its status while it has none, above its source text. */
export function PhraseTexts({ phrase, variant = 'phrase' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.texts}>
      {phrase.status === 'translated' ? (
        <Text variant={variant} language={phrase.targetLang}>
          {phrase.translatedText}
        </Text>
      ) : (
        <Badge
          tone={phrase.status === 'failed' ? 'danger' : 'muted'}
          label={t(`phrase.${phrase.status}`)}
          style={styles.status}
        />
      )}
      <Text
        variant="secondary"
        color="textSecondary"
        language={phrase.sourceLang}
      >
        {phrase.sourceText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  status: { alignSelf: 'flex-start' },
});
