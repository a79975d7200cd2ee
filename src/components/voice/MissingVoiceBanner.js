import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/AppContext';
import { useSystemScreens } from '../../hooks/useSystemScreens';
import { useVoices } from '../../hooks/useVoices';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';

/** Shows, only when `language` has no installed voice, how to install one. */
export function MissingVoiceBanner({ language }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { openVoiceSettings } = useSystemScreens();
  const voices = useVoices(language);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  if (voices?.length !== 0) {
    return null;
  }
  const name = t(`languages.${language}`);

  return (
    <>
      <Banner
        icon={VolumeX}
        message={t('voice.missing', { language: name })}
        action={{
          label: t('voice.install'),
          onPress: () => setIsDialogOpen(true),
        }}
      />
      {isDialogOpen && (
        <Dialog
          icon={VolumeX}
          iconTone="warning"
          title={t('voice.installTitle')}
          message={t(`voice.installSteps.${device.vendor}`, { language: name })}
          actions={[
            { label: t('common.openSettings'), onPress: openVoiceSettings },
            { label: t('common.notNow'), onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
