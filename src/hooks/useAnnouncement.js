import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStores } from '../context/AppContext';

/** Announces each new `message` to a screen reader, unless the microphone would record it. */
export function useAnnouncement(message) {
  const { session } = useStores();
  useEffect(() => {
    const { isMicrophoneOpen, state } = session.getState();
    if (message && !isMicrophoneOpen && state !== 'starting') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, session]);
}
