import { useState } from 'react';
import { View } from 'react-native';

/** Stands in for expo-video, whose player is native through and through. */
export function useVideoPlayer(source: unknown) {
  return useState({ source, play() {}, addListener: () => ({ remove() {} }) })[0];
}

export const VideoView = (props: object) => <View testID="player" {...props} />;
