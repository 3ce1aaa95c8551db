import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { StackParams, TabParams } from '../constants/routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that closes the stacked screens and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParams) => void {
  const navigation = useAppNavigation();
  return useCallback(
    tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
