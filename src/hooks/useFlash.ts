import { createContext, useContext } from 'react';

type Flash = (message: string) => void;

export const FlashContext = createContext<Flash>(() => undefined);

/** Shows a short message at the foot of the screen, and reads it out to a screen reader. */
export function useFlash(): Flash {
    return useContext(FlashContext);
}
