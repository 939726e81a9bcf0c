/** On a phone, FlashList's own cell will do: screen readers there go by position. */
export const ListCell = undefined;
