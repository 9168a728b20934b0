import { createContext } from 'react';

/** Turns the typed text of a NumberInput into the text that it shows while it is not focused. */
export const FormatNumberTextContext = createContext<(text: string) => string>(
  (text) => text,
);
