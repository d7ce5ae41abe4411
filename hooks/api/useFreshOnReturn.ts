import { useIsFocused } from '@react-navigation/native';

/** Query options for what changes elsewhere: it is read again each time its screen comes in front. */
export const useFreshOnReturn = () => ({ enabled: useIsFocused(), staleTime: 0 });
