import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValueStore';

export const deviceValues = (): KeyValueStore => AsyncStorage;
