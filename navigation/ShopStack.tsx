import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { SimulationScreen } from '../screens/analytics/SimulationScreen';
import { ShopHomeScreen } from '../screens/home/ShopHomeScreen';
import { KeywordScreen } from '../screens/keywords/KeywordScreen';
import { KeywordsScreen } from '../screens/keywords/KeywordsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ReplyScreen } from '../screens/reviews/ReplyScreen';
import { ReviewSelectionScreen } from '../screens/reviews/ReviewSelectionScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopDetailsScreen } from '../screens/shops/ShopDetailsScreen';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function ShopStack({ root }: { root: keyof StackParams }) {
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={ShopHomeScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="ReviewSelection" component={ReviewSelectionScreen} />
      <Stack.Screen name="Reply" component={ReplyScreen} />
      <Stack.Screen name="Analytics" component={AnalyticsScreen} />
      <Stack.Screen name="Simulation" component={SimulationScreen} />
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Keywords" component={KeywordsScreen} />
      <Stack.Screen name="Keyword" component={KeywordScreen} />
      <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
