import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from '../screens/routes';

export const Stack = createNativeStackNavigator<RouteParams>();
