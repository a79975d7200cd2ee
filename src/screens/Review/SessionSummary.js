import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { summarizePhrases } from '../../services/session/summarizePhrases';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatMinutesAndSeconds } from '../../utils/formatMinutesAndSeconds';

function Statistic({ value, label }) {
  return (
    <View accessible style={styles.statistic}>
      <Text
        variant="title"
        hasTabularDigits
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {value}
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

export function SessionSummary({ phrases }) {
  const { t } = useTranslation();
  const { billedSeconds, medianDelayMs } = useMemo(
    () => summarizePhrases(phrases),
    [phrases],
  );
  const count = phrases.length;

  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        <Statistic
          value={t('review.count', { count })}
          label={t('review.phrases', { count })}
        />
        <Statistic
          value={formatMinutesAndSeconds(billedSeconds)}
          label={t('review.used')}
        />
        {medianDelayMs !== null && (
          <Statistic
            value={t('review.seconds', { seconds: medianDelayMs / 1000 })}
            label={t('review.typicalDelay')}
          />
        )}
      </View>
      {medianDelayMs !== null && (
        <Text variant="footnote" color="textSecondary" isCentered>
          {t('review.delayNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1, alignItems: 'center' },
});
