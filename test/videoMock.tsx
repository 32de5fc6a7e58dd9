import { View } from 'react-native';

export default function VideoMock(props) {
  return <View testID="video" {...props} />;
}
