import { useEffect, useRef } from 'react';
import { usePlatform } from '../../context/AppContext';
import { Text } from './Text';

/** The heading of a dialog or sheet. It takes a screen reader's focus when it appears. */
export function OverlayTitle(props) {
  const { device } = usePlatform();
  const titleRef = useRef(null);

  useEffect(() => {
    device.moveScreenReaderFocus(titleRef.current);
  }, [device]);

  return (
    <Text ref={titleRef} accessible role="heading" variant="title" {...props} />
  );
}
