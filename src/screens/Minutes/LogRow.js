import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '../../components/common/CardSegment';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { formatDateTime } from '../../i18n/formatDate';
import { ICON_BY_MODE } from '../../navigation/tabs';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatMinutesAndSeconds } from '../../utils/formatMinutesAndSeconds';

const ICON_BY_CREDIT_KIND = { starter: Gift, purchase: ShoppingBag };

function formatAmount(t, signedSeconds) {
  const seconds = Math.abs(signedSeconds);
  const sign = signedSeconds < 0 ? '−' : '+';
  return (
    sign +
    (seconds < 60
      ? t('minutes.log.seconds', { seconds })
      : formatMinutesAndSeconds(seconds))
  );
}

function LogRowContent({
  kind,
  mode,
  seconds,
  createdAt,
  today,
  isFirst,
  isLast,
}) {
  const { t, i18n } = useTranslation();
  const isUsage = kind === 'usage';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        accessible
        icon={isUsage ? ICON_BY_MODE[mode] : ICON_BY_CREDIT_KIND[kind]}
        iconTone={isUsage ? 'muted' : 'success'}
        title={t(isUsage ? `modes.${mode}` : `minutes.log.${kind}`)}
        description={formatDateTime(i18n, createdAt, today)}
        trailing={
          <Text
            variant="label"
            color={isUsage ? 'text' : 'success'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            hasTabularDigits
          >
            {formatAmount(t, seconds)}
          </Text>
        }
      />
    </CardSegment>
  );
}

/** Takes a row's fields as separate props, because each page load creates new row objects. */
export const LogRow = memo(LogRowContent);
