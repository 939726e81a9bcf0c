/** expo-image-picker gives a video's length in seconds in a browser. */
export const DURATION_PER_SECOND = 1;
