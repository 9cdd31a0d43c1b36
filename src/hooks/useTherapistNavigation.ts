import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { TherapistRoutes } from '../navigation/routes';

export function useTherapistNavigation(): NativeStackNavigationProp<TherapistRoutes> {
  return useNavigation<NativeStackNavigationProp<TherapistRoutes>>();
}
