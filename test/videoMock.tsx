import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * Loads at once, and ends each seek in the next render. The view exposes `positionSeconds`, and its
 * `playTo` event moves that position as playback would.
 */
export default function VideoMock({ ref, ...props }) {
  const { onLoad, onSeek } = props;
  const [position, setPosition] = useState({ seconds: 0, isSeeking: false });

  useImperativeHandle(ref, () => ({
    seek: seconds => setPosition({ seconds, isSeeking: true }),
    getCurrentPosition: async () => position.seconds,
  }));
  useEffect(() => onLoad?.({}), [onLoad]);
  useEffect(() => {
    if (!position.isSeeking) return;
    setPosition({ ...position, isSeeking: false });
    onSeek?.({ currentTime: position.seconds });
  }, [position, onSeek]);

  return (
    <View
      testID="video"
      positionSeconds={position.seconds}
      onPlayTo={seconds => setPosition({ seconds, isSeeking: false })}
      {...props}
    />
  );
}
