import { StyleSheet } from 'react-native';

export const elevation = StyleSheet.create({
  resting: { boxShadow: '0 2px 8px rgba(26, 29, 41, 0.06)' },
  raised: { boxShadow: '0 4px 18px rgba(26, 29, 41, 0.13)' },
});
