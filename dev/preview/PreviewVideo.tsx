import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import type {
  VideoPlayerProps,
  VideoPosterProps,
} from '../../components/common/video-components';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** Downloads the whole file first, because a video element cannot send headers. */
export function PreviewVideoPlayer({
  source,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    axios
      .get<Blob>(source.uri, { headers: source.headers, responseType: 'blob' })
      .then(({ data }) => setObjectUrl(URL.createObjectURL(data)))
      .catch(() => reportFailure());
  }, [source]);

  return (
    <video
      src={objectUrl}
      autoPlay
      controls
      onEnded={onEnd}
      onError={onError}
      style={FILL_STYLE}
    />
  );
}

export function PreviewVideoPoster({ uri, contentFit }: VideoPosterProps) {
  return <video src={uri} style={{ ...FILL_STYLE, objectFit: contentFit }} />;
}
