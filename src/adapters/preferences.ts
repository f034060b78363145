import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/platform';

export const preferences: KeyValueStorage = AsyncStorage;
