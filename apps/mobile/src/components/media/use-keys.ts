/** A phone has gestures and its own Back for these. */
export const useKeys: (actions: Record<string, () => void>) => void = () => {};
