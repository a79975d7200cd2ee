import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { Badge } from '../common/Badge';

/** Shows that the microphone is open on a screen that covers the running session's tab mark. */
export function ListeningBadge() {
  const { t } = useTranslation();
  const isMicrophoneOpen = useAppStore(
    'session',
    state => state.isMicrophoneOpen,
  );
  return (
    isMicrophoneOpen && (
      <Badge
        icon={Mic}
        tone="danger"
        label={t('microphone.listening')}
        isCompact
      />
    )
  );
}
