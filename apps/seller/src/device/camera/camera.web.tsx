import { useEffect, useEffectEvent, useRef } from 'react';

import type { CameraAccess, CameraFeedProps } from './types';

// expo-camera's web version loads its decoder from a CDN, so this reads the camera itself.

const FRAME_MS = 120;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const canScan = () => 'mediaDevices' in navigator;

const openCamera = () => navigator.mediaDevices.getUserMedia({ audio: false, video: { facingMode: 'environment' } });

const closeCamera = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const askCameraAccess = async (): Promise<CameraAccess> => {
  if (!canScan()) return 'unsupported';
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'blocked' : 'unsupported';
  }
};

/** A browser remembers its answer, so asking again shows nothing. */
export const cameraAccess = askCameraAccess;

const scan = async (video: HTMLVideoElement, signal: AbortSignal, onCode: (code: string) => void) => {
  const stream = await openCamera();
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    const { decoder } = await import('./decoder.web');
    while (!signal.aborted) {
      for (const { rawValue } of await decoder.detect(video)) onCode(rawValue);
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    }
  } finally {
    closeCamera(stream);
  }
};

export const CameraFeed = ({ onCode, onFailure }: CameraFeedProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (!video.current) return undefined;
    const scanning = new AbortController();
    scan(video.current, scanning.signal, (code) => report(code)).catch(() => scanning.signal.aborted || fail());
    return () => scanning.abort();
  }, []);

  return <video ref={video} muted playsInline aria-hidden style={FILL} />;
};
