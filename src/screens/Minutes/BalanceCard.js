import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { useBalance } from '../../hooks/useBalance';
import { useTone } from '../../hooks/useTone';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

export function BalanceCard() {
  const { t } = useTranslation();
  const { text, level, tone } = useBalance();
  const { color, colorName, backgroundColor } = useTone(tone);

  return (
    <Card
      isTinted
      style={[
        styles.card,
        level !== 'remaining' && { backgroundColor, borderColor: color },
      ]}
    >
      <View accessible>
        <Text variant="overline" color={colorName}>
          {t(`minutes.${level}`)}
        </Text>
        <Text
          variant="display"
          hasTabularDigits
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('minutes.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 20 },
});
