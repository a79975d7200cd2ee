import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/AppContext';
import { usePreference } from '../../hooks/usePreference';
import { Dialog } from '../common/Dialog';

/** Asks for consent to online recognition of `language`, and stores it before `onAllow`. */
export function OnlineConsentDialog({
  language,
  onAllow,
  onChooseAnother,
  onClose,
}) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const [, setIsOnlineAllowed] = usePreference('allowOnlineRecognition');

  function allowOnlineRecognition() {
    setIsOnlineAllowed(true);
    onClose();
    onAllow?.();
  }

  function chooseAnotherLanguage() {
    onClose();
    onChooseAnother?.();
  }

  return (
    <Dialog
      icon={Cloud}
      iconTone="warning"
      title={t('consent.title')}
      message={t('consent.message', {
        language: t(`languages.${language}`),
        provider: t(`providers.${device.vendor}`),
      })}
      actions={[
        { label: t('consent.allow'), onPress: allowOnlineRecognition },
        { label: t('consent.chooseAnother'), onPress: chooseAnotherLanguage },
      ]}
      onClose={onClose}
    />
  );
}
