import type { MediaSource } from '../../services/media';

/** Fills its parent, shows the system's controls and starts playing at once. */
export interface VideoPlayerProps {
  source: MediaSource;
  onEnd(): void;
  onError(): void;
}

/** Fills its parent with the first frame of a local video, or with nothing if it is unreadable. */
export interface VideoPosterProps {
  uri: string;
  contentFit: 'cover' | 'contain';
}
