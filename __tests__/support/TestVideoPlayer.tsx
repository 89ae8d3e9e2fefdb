import { View } from 'react-native';

/** Exposes its props to tests under the test id "video-player". */
export function TestVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}
