import { useNavigation } from '@react-navigation/native';

/** Goes back after a save or a deletion, unless the person has already moved on. */
export function useLeave() {
  const navigation = useNavigation();
  return () => void (navigation.isFocused() && navigation.goBack());
}
