import { useEffect } from 'react';
import { usePlatform, useStores } from '../context/AppContext';

/** Announces each new `message` to a screen reader, unless the microphone would record it. */
export function useAnnouncement(message) {
  const { device } = usePlatform();
  const { session } = useStores();
  useEffect(() => {
    const { isMicrophoneOpen, state } = session.getState();
    if (message && !isMicrophoneOpen && state !== 'starting') {
      device.announceMessage(message);
    }
  }, [device, message, session]);
}
