import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { usePlatform } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';

const GOOGLE_TRANSLATE_ADDRESS = 'cloud.google.com/translate';

function VersionRow() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const [version, setVersion] = useState(null);

  useEffect(() => {
    device.getAppVersion().then(setVersion, () => setVersion(null));
  }, [device]);

  return (
    <ListRow
      accessible
      icon={Info}
      title={t('settings.version')}
      value={version ?? t('settings.unknownVersion')}
    />
  );
}

/** The link that ML Kit's terms require in the app's help. */
function GoogleTranslateRow() {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function openLink() {
    Linking.openURL(`https://${GOOGLE_TRANSLATE_ADDRESS}`).catch(() =>
      showToast({
        message: t('settings.linkFailed', { url: GOOGLE_TRANSLATE_ADDRESS }),
      }),
    );
  }

  return (
    <ListRow
      role="link"
      icon={Languages}
      title={t('common.googleAttribution')}
      description={GOOGLE_TRANSLATE_ADDRESS}
      onPress={openLink}
    />
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const usesGoogleTranslate = usePlatform().device.vendor === 'google';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionTitle>{t('settings.about')}</SectionTitle>
      <ListGroup>
        {usesGoogleTranslate && <GoogleTranslateRow />}
        <ListRow
          icon={ScrollText}
          title={t('settings.credits')}
          onPress={() => setIsSheetOpen(true)}
        />
        <VersionRow />
      </ListGroup>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('settings.disclaimer')}
      </Text>
      {isSheetOpen && (
        <Sheet
          title={t('settings.credits')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {usesGoogleTranslate && (
              <ListRow
                icon={Languages}
                title="Google Translate"
                description={t('settings.googleDisclaimer')}
              />
            )}
            <ListRow
              icon={Type}
              title="Inter"
              description={t('settings.interLicense')}
            />
            <ListRow
              icon={Shapes}
              title="Lucide"
              description={t('settings.lucideLicense')}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
