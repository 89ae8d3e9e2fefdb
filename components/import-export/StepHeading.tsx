import { View } from 'react-native';
import { Text, useAppStore } from '../common';

export function StepHeading({ title }: { title: string }) {
  const fileName = useAppStore('import', state => state.fileName);
  return (
    <View>
      <Text variant="title" color="accent" role="heading">
        {title}
      </Text>
      <Text color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
    </View>
  );
}
