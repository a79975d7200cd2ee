import Mic from 'lucide-react-native/icons/mic';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { IconLabel } from '../../components/common/IconLabel';
import { Text } from '../../components/common/Text';
import { RecognitionLabel } from '../../components/session/RecognitionLabel';
import { useAppStore } from '../../context/AppContext';
import { formatLanguagePair } from '../../i18n/formatLanguagePair';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

const HIGH_DELAY_MS = 3000;

function DelayBadge() {
  const { t } = useTranslation();
  const delayMs = useAppStore('session', state => state.lastDelayMs);
  if (delayMs === null) {
    return null;
  }
  return (
    <View style={styles.delay}>
      <Badge
        isCompact
        icon={Zap}
        tone={delayMs < HIGH_DELAY_MS ? 'success' : 'warning'}
        label={t('phrase.delay', { seconds: delayMs / 1000 })}
      />
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.delayNote}
      >
        {t('phrase.delayNote')}
      </Text>
    </View>
  );
}

/** The pair, where speech is recognized, the actual microphone and the phrase delay. */
export function LiveStatus() {
  const { t } = useTranslation();
  const sourceLang = useAppStore('session', state => state.sourceLang);
  const targetLang = useAppStore('session', state => state.targetLang);
  const inputMic = useAppStore('device', state => state.route.inputMic);

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <Text variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatLanguagePair(t, { sourceLang, targetLang })}
        </Text>
        <View style={styles.statusLabels}>
          <RecognitionLabel />
          <IconLabel
            icon={Mic}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            label={t(`session.inputMics.${inputMic}`)}
          />
        </View>
      </View>
      <DelayBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: { flex: 1, gap: 5, paddingTop: 2 },
  statusLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  delay: { maxWidth: '48%', alignItems: 'flex-end', gap: spacing.xs },
  delayNote: { textAlign: 'right' },
});
