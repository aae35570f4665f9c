import { useColorScheme } from 'react-native';

export const useIsSystemDark = (): boolean => useColorScheme() === 'dark';
