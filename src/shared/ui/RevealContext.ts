import {createContext} from 'react';
import type {View} from 'react-native';

interface Reveal {
  /** Scrolls `view` clear of the header and the footer. */
  revealView: (view: View) => void;
  /** Changes the context's value at each submission, so that an error which is already shown scrolls into view again. */
  submitCount: number;
}

/** Provided by `ScrollBody`, so that a field's error can bring itself into view. */
export const RevealContext = createContext<Reveal | null>(null);
