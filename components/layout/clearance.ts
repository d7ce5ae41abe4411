import { createContext, useContext } from 'react';

export const DOCK_HEIGHT = 62;

export const ClearanceContext = createContext(0);

/** The room that scrolling content leaves at its end for the home bar and the tab dock. */
export const useClearance = () => useContext(ClearanceContext);
