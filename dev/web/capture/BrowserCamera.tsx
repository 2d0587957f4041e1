import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {CameraProps} from '../../../src/platform';
import {renderPhoto} from './browserPhoto';

/** Exceeds the video size of current cameras, so the browser selects the largest that it has. */
const IDEAL_SIDE_PIXELS = 4096;

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: 'environment',
      width: {ideal: IDEAL_SIDE_PIXELS},
      height: {ideal: IDEAL_SIDE_PIXELS},
    },
  });
}

export function stopCameraStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function BrowserCamera({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const hasTorch = track !== null && 'torch' in track.getCapabilities();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCancelled = false;
    const streamRequest = openCameraStream();
    streamRequest.then(
      stream => {
        if (!isCancelled && videoRef.current) {
          videoRef.current.srcObject = stream;
          setTrack(stream.getVideoTracks()[0]);
        }
      },
      () => onStatusChange({state: 'unavailable'}),
    );
    return () => {
      isCancelled = true;
      streamRequest.then(stopCameraStream, () => {});
      setTrack(null);
      onStatusChange({state: 'starting'});
    };
  }, [isActive, onStatusChange]);

  useEffect(() => {
    if (hasTorch) {
      const constraints = {torch: isTorchOn} as MediaTrackConstraintSet;
      void track.applyConstraints({advanced: [constraints]});
    }
  }, [track, hasTorch, isTorchOn]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      const video = videoRef.current!;
      return renderPhoto(
        {width: video.videoWidth, height: video.videoHeight},
        context => context.drawImage(video, 0, 0),
      );
    },
  }));

  // A camera's first frame can be black, so it is ready at its second frame.
  function waitForSecondFrame(video: HTMLVideoElement): void {
    video.requestVideoFrameCallback((_time, {presentedFrames}) =>
      presentedFrames > 1
        ? onStatusChange({state: 'ready', hasTorch})
        : waitForSecondFrame(video),
    );
  }

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={event => waitForSecondFrame(event.currentTarget)}
    />
  );
}

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
