import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { SimulationScreen } from '../screens/analytics/SimulationScreen';
import { ConsultationScreen } from '../screens/consultation/ConsultationScreen';
import { MentionHistoryScreen } from '../screens/diagnosis/MentionHistoryScreen';
import { RankHistoryScreen } from '../screens/diagnosis/RankHistoryScreen';
import { ShopHomeScreen } from '../screens/home/ShopHomeScreen';
import { KeywordScreen } from '../screens/keywords/KeywordScreen';
import { KeywordsScreen } from '../screens/keywords/KeywordsScreen';
import { GoogleLinkScreen } from '../screens/link/GoogleLinkScreen';
import { BasicInfoScreen } from '../screens/listing/BasicInfoScreen';
import { BulkMenuScreen } from '../screens/listing/BulkMenuScreen';
import { ChangeAlertsScreen } from '../screens/listing/ChangeAlertsScreen';
import { ListingFieldScreen } from '../screens/listing/ListingFieldScreen';
import { MenuScreen } from '../screens/listing/MenuScreen';
import { SpecialDaysScreen } from '../screens/listing/SpecialDaysScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PostScreen } from '../screens/posts/PostScreen';
import { PostsScreen } from '../screens/posts/PostsScreen';
import { ReplyScreen } from '../screens/reviews/ReplyScreen';
import { ReviewSelectionScreen } from '../screens/reviews/ReviewSelectionScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import { AutopilotHistoryScreen } from '../screens/settings/autopilot/AutopilotHistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopDetailsScreen } from '../screens/shops/ShopDetailsScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { SurveyEditorScreen } from '../screens/surveys/SurveyEditorScreen';
import { SurveyScreen } from '../screens/surveys/SurveyScreen';
import { SurveysScreen } from '../screens/surveys/SurveysScreen';
import { TodosScreen } from '../screens/todos/TodosScreen';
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
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="GoogleLink" component={GoogleLinkScreen} />
      <Stack.Screen name="AutopilotHistory" component={AutopilotHistoryScreen} />
      <Stack.Screen name="Posts" component={PostsScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="BasicInfo" component={BasicInfoScreen} />
      <Stack.Screen name="ListingField" component={ListingFieldScreen} />
      <Stack.Screen name="SpecialDays" component={SpecialDaysScreen} />
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="BulkMenu" component={BulkMenuScreen} />
      <Stack.Screen name="ChangeAlerts" component={ChangeAlertsScreen} />
      <Stack.Screen name="RankHistory" component={RankHistoryScreen} />
      <Stack.Screen name="MentionHistory" component={MentionHistoryScreen} />
      <Stack.Screen name="Todos" component={TodosScreen} />
      <Stack.Screen name="Consultation" component={ConsultationScreen} />
      <Stack.Screen name="Surveys" component={SurveysScreen} />
      <Stack.Screen name="Survey" component={SurveyScreen} />
      <Stack.Screen name="SurveyEditor" component={SurveyEditorScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
    </Stack.Navigator>
  );
}
