import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { IconLabel } from '../../components/common/IconLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <IconLabel
      icon={CircleAlert}
      color="danger"
      variant="secondaryStrong"
      label={message}
    />
  );
}
