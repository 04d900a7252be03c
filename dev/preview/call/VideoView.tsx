import type { VideoViewProps } from '@mitaine/app/src/device/calls';
import { useEffect, useRef } from 'react';
import { streams } from './capture';

export function VideoView({ video, mirrored, inset }: VideoViewProps) {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (element.current) element.current.srcObject = streams.get(video) ?? null;
  }, [video]);
  return (
    <video
      ref={element}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: inset ? 'cover' : 'contain',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
