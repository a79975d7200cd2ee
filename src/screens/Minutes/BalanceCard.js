import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { LOW_BALANCE_SECONDS } from '../../constants/minutes';
import { useAppStore } from '../../context/AppContext';
import { useTone } from '../../hooks/useTone';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatDuration } from '../../utils/formatDuration';

const TONE_BY_LEVEL = { remaining: 'primary', low: 'warning', empty: 'danger' };

function getBalanceLevel(balanceSeconds) {
  if (balanceSeconds === 0) {
    return 'empty';
  }
  return balanceSeconds < LOW_BALANCE_SECONDS ? 'low' : 'remaining';
}

export function BalanceCard() {
  const { t } = useTranslation();
  const balanceSeconds = useAppStore('minutes', state => state.balanceSeconds);
  const isLoaded = useAppStore(
    'minutes',
    state => state.loadStatus === 'ready',
  );
  const level = isLoaded ? getBalanceLevel(balanceSeconds) : 'remaining';
  const { color, colorName, backgroundColor } = useTone(TONE_BY_LEVEL[level]);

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
          {isLoaded ? formatDuration(balanceSeconds) : '--:--'}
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
