import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Loads a store each time that the screen comes into view. */
export function useLoad(source: { load(): Promise<void> }): void {
  useFocusEffect(useCallback(() => void source.load(), [source]));
}
