import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside any screen. */
export const rootNavigation = createNavigationContainerRef();
