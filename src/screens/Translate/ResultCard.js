import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { Spinner } from '../../components/common/Spinner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing } from '../../theme/metrics';
import { ResultActions } from './ResultActions';

// Longer text is smaller and follows its actions, which would otherwise be off the screen.
const LONG_TEXT_LENGTH = 160;

function ResultBody({ phrase, isOutdated, isCompact }) {
  const { isShort } = useCompactLayout();
  const isLong = phrase.translatedText.length > LONG_TEXT_LENGTH;
  return (
    <View style={[styles.body, isLong && !isCompact && styles.reversed]}>
      <Text
        selectable
        variant={isLong || isShort ? 'phrase' : 'headline'}
        color={isOutdated ? 'textSecondary' : 'text'}
        language={phrase.targetLang}
      >
        {phrase.translatedText}
      </Text>
      <ResultActions phrase={phrase} isOutdated={isOutdated} />
    </View>
  );
}

/** While `isLoading`, `phrase` is the previous result, or null. `isCompact` keeps the text first. */
export function ResultCard({ phrase, targetLang, isLoading, isCompact }) {
  const { t } = useTranslation();
  useAnnouncement(isLoading ? null : t('translate.ready'));

  return (
    <>
      <Card isTinted aria-busy={isLoading} style={styles.card}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="overline"
            color="primary"
            style={styles.language}
          >
            {t(`languages.${phrase?.targetLang ?? targetLang}`)}
          </Text>
          {isLoading && <Spinner label={t('phrase.translating')} />}
        </View>
        {phrase ? (
          <ResultBody
            phrase={phrase}
            isOutdated={isLoading}
            isCompact={isCompact}
          />
        ) : (
          <Text variant="caption" color="textSecondary" aria-hidden>
            {t('phrase.translating')}
          </Text>
        )}
      </Card>
      <TranslationAttribution />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xl },
  language: { flex: 1 },
  body: { gap: spacing.md },
  reversed: { flexDirection: 'column-reverse' },
});
