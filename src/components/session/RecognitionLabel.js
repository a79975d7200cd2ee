import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { IconLabel } from '../common/IconLabel';

/** Says whether the running session recognizes speech on the phone or online. */
export function RecognitionLabel() {
  const { t } = useTranslation();
  const isOnline = useAppStore('session', state => state.isOnline);
  return isOnline ? (
    <IconLabel
      icon={Cloud}
      color="warning"
      label={t('session.online')}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    />
  ) : (
    <IconLabel
      icon={ShieldCheck}
      label={t('session.onDevice')}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    />
  );
}
