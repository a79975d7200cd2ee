import ExternalLink from 'lucide-react-native/icons/external-link';
import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useAppStore } from '../../context/AppContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useSystemScreens } from '../../hooks/useSystemScreens';

const PERMISSIONS = {
  microphone: { icon: Mic, titleKey: 'audio.microphone' },
  speechRecognition: { icon: Speech, titleKey: 'settings.speechRecognition' },
};
const TONE_BY_STATUS = {
  granted: 'success',
  denied: 'danger',
  undetermined: 'muted',
};

function PermissionRow({ name, status }) {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const { icon, titleKey } = PERMISSIONS[name];
  const title = t(titleKey);
  const label = t(`settings.permissionStatuses.${status}`);
  const tone = TONE_BY_STATUS[status];
  // A badge would leave a narrow row too little width for its title.
  const statusProps = isNarrow
    ? { description: label, iconTone: tone }
    : { trailing: <Badge label={label} tone={tone} /> };

  return (
    <ListRow
      accessible
      aria-label={`${title}, ${label}`}
      icon={icon}
      title={title}
      {...statusProps}
    />
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemScreens();
  const statusByName = useAppStore('device', state => state.permissions);
  const missingStatus = ['denied', 'undetermined'].find(status =>
    Object.values(statusByName).includes(status),
  );

  return (
    <>
      <SectionTitle>{t('settings.permissions')}</SectionTitle>
      <ListGroup>
        {Object.entries(statusByName).map(([name, status]) => (
          <PermissionRow key={name} name={name} status={status} />
        ))}
        <ListRow
          icon={ExternalLink}
          title={t('common.openSettings')}
          description={
            missingStatus && t(`settings.permissionHints.${missingStatus}`)
          }
          onPress={openAppSettings}
        />
      </ListGroup>
    </>
  );
}
