import Bookmark from 'lucide-react-native/icons/bookmark';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Sheet } from '../../components/common/Sheet';
import { SwitchRow } from '../../components/common/SwitchRow';
import { usePlatform } from '../../context/AppContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { usePreference } from '../../hooks/usePreference';

const ICON_BY_TOPIC = {
  account: ShieldCheck,
  speech: Smartphone,
  storage: Bookmark,
  vendor: Download,
};

export function PrivacySection() {
  const { t } = useTranslation();
  const { vendor } = usePlatform().device;
  const [isOnlineAllowed, setIsOnlineAllowed] = usePreference(
    'allowOnlineRecognition',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isNarrow } = useCompactLayout();
  const provider = t(`providers.${vendor}`);

  return (
    <>
      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <ListGroup>
        <SwitchRow
          icon={isNarrow ? null : Cloud}
          title={t('consent.allow')}
          description={t('settings.onlineRecognition', { provider })}
          isOn={isOnlineAllowed}
          onChange={setIsOnlineAllowed}
        />
        <ListRow
          icon={isNarrow ? null : ShieldCheck}
          title={t('settings.yourData')}
          description={t('settings.yourDataSummary')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet
          title={t('settings.yourData')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={isNarrow ? null : icon}
                title={t(`settings.data.${topic}.title`, { context: vendor })}
                description={t(`settings.data.${topic}.text`, {
                  context: vendor,
                  provider,
                })}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
