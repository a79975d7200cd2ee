import { useIsFocused } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState } from 'react';
import { useAppStore } from '../../context/AppContext';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { useModeSettings } from '../../hooks/useModeSettings';
import { usePairStatus } from '../../hooks/usePairStatus';
import { useStartBlocker } from '../../hooks/useStartBlocker';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { OnlineConsentDialog } from '../language/OnlineConsentDialog';
import { StartBlockerBanner } from './StartBlockerBanner';

// The network has no event, and iOS may send none for the route while its audio session is inactive.
const POLLED_BLOCKERS = ['earphones', 'offline'];
const POLL_INTERVAL_MS = 2000;

function useBlockerPolling(blocker) {
  const isFocused = useIsFocused();
  const refreshDevice = useAppStore('device', state => state.refreshDevice);
  useEffect(() => {
    if (isFocused && POLLED_BLOCKERS.includes(blocker)) {
      const timerId = setInterval(refreshDevice, POLL_INTERVAL_MS);
      return () => clearInterval(timerId);
    }
  }, [blocker, isFocused, refreshDevice]);
}

/** The button that starts `mode`, below the reason that it is blocked. `children` follow the button. */
export function StartControls({ mode, label, tone, onStart, children }) {
  const [settings, updateSettings] = useModeSettings(mode);
  const pairStatus = usePairStatus({ ...settings, mode });
  const openPicker = useLanguagePicker({
    ...settings,
    mode,
    onChange: updateSettings,
  });
  const blocker = useStartBlocker(mode);
  const isFinishing = useAppStore('session', state => state.isFinishing);
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const requestConsent = () => setIsConsentOpen(true);
  const [onlineLanguage] = pairStatus.onlineLanguages;
  const onlineSide =
    onlineLanguage === settings.targetLang ? 'targetLang' : 'sourceLang';
  useBlockerPolling(blocker);

  return (
    <>
      <StartBlockerBanner
        blocker={blocker}
        pairStatus={pairStatus}
        onChangeLanguage={() => openPicker('sourceLang')}
        onRequestConsent={requestConsent}
      />
      <ButtonRow>
        <Button
          icon={Mic}
          label={label}
          tone={tone}
          isBusy={isFinishing || blocker === 'checking'}
          isDisabled={![null, 'checking', 'consent'].includes(blocker)}
          onPress={blocker === 'consent' ? requestConsent : () => onStart()}
        />
        {children}
      </ButtonRow>
      {isConsentOpen && (
        <OnlineConsentDialog
          language={onlineLanguage}
          onChooseAnother={() => openPicker(onlineSide)}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </>
  );
}
