import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { LanguageAvatar } from '../../components/language/LanguageAvatar';
import { DETECT_LANGUAGE, LANGUAGES } from '../../constants/languages';
import { usePalette } from '../../context/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useModelSummary } from '../../hooks/useModelSummary';
import { getCandidateModels } from '../../services/languages/requiredModels';
import { spacing } from '../../theme/metrics';

const BADGE_BY_STATUS = {
  ready: { tone: 'success' },
  download: { tone: 'primary', icon: Download },
  downloading: { tone: 'primary' },
  onlineOnly: { tone: 'warning', icon: Cloud },
};
const DISABLED_STATUSES = ['sameLanguage', 'unsupported'];

export function LanguageRow({
  request,
  language,
  isSelected,
  isSameLanguage,
  onPress,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const models = useMemo(
    () => getCandidateModels(request, request.side, language),
    [request, language],
  );
  const summary = useModelSummary(models);
  const status = isSameLanguage ? 'sameLanguage' : summary.status;
  const isDetect = language === DETECT_LANGUAGE;
  const isDisabled = DISABLED_STATUSES.includes(status);
  const name = t(`languages.${language}`);
  const statusLabel = isDetect ? null : t(`picker.statuses.${status}`);
  const downloadError =
    isSelected && summary.downloadErrorCode
      ? t('pair.downloadError', { context: summary.downloadErrorCode })
      : null;
  useAnnouncement(downloadError);

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, statusLabel, downloadError].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress({ language, status, models })}
      style={styles.row}
    >
      <LanguageAvatar
        language={language}
        tone={isSelected ? 'primarySolid' : 'muted'}
      />
      <View style={styles.content}>
        <View style={styles.names}>
          <Text variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
            {name}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            language={isDetect ? undefined : language}
          >
            {isDetect
              ? t('picker.detectDescription')
              : LANGUAGES[language].nativeName}
          </Text>
        </View>
        {statusLabel && (
          <Badge
            {...BADGE_BY_STATUS[status]}
            label={statusLabel}
            style={styles.badge}
          />
        )}
        {downloadError && (
          <Text variant="secondaryStrong" color="danger" style={styles.error}>
            {downloadError}
          </Text>
        )}
      </View>
      {isSelected && <Check size={18} color={palette.primary} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  names: { flexShrink: 1, alignItems: 'flex-start' },
  badge: { flexShrink: 1 },
  error: { width: '100%' },
});
