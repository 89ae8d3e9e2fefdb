import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

export function useOpenMySpot(): (spotId: string) => void {
  const navigation = useNavigation();
  return spotId => {
    Keyboard.dismiss();
    navigation.navigate('MySpotDetail', { spotId });
  };
}
