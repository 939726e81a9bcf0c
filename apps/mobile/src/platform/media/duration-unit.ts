/** expo-image-picker gives a video's length in milliseconds on a phone. */
export const DURATION_PER_SECOND = 1000;
