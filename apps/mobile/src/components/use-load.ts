import { useFocusEffect } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useCallback } from 'react';
import { useAccount } from './app-context';

/** Loads a store each time that the screen comes into view, and when a block has emptied it. */
export function useLoad(source: { load(): Promise<void> }): void {
  const { visibility } = useAccount();
  useFocusEffect(
    useCallback(
      () =>
        reaction(
          () => visibility.changedAt,
          () => void source.load(),
          { fireImmediately: true },
        ),
      [source, visibility],
    ),
  );
}
