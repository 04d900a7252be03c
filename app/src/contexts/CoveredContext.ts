import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether a call covers the app. What floats over screens, or makes sound, gives way to it. */
export const useIsCovered = () => use(CoveredContext);
