import {create} from 'zustand';

/** Typed text that could not be saved, and the message that says why. */
export type UnsavedInput = {
  text: string;
  message: string;
  /** The field's stored text at the time. A later edit makes the input obsolete. */
  storedText: string;
};

type UnsavedInputState = {
  /** By item id and field. Outlives the screen, so the text can be corrected. */
  inputs: Record<string, UnsavedInput | undefined>;
  setUnsavedInput: (key: string, input: UnsavedInput | undefined) => void;
};

export const useUnsavedInputStore = create<UnsavedInputState>(set => ({
  inputs: {},
  setUnsavedInput: (key, input) =>
    set(state => ({inputs: {...state.inputs, [key]: input}})),
}));
