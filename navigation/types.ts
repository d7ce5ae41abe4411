import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AddressInput, CredentialsInput } from '@shopbell/shared/api/accounts';
import type { EditableField } from '@shopbell/shared/api/listing';
import type { QueueScope, ReviewFilter, ReviewListQuery } from '@shopbell/shared/api/reviews';

/** The screens for someone who is not logged in. */
export type EntryParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  ConfirmAddress: CredentialsInput;
  RequestReset: AddressInput;
  NewPassword: AddressInput;
  AcceptInvite: undefined;
};

export type AnalyticsTab = 'overview' | 'meo' | 'aio' | 'improve';

export type SettingsTab =
  'autopilot' | 'reply' | 'posts' | 'language' | 'devices' | 'contact' | 'deletion';

/** Every tab has its own stack of these, so an inner screen opens in whichever tab asked for it. */
export type StackParams = {
  Home: undefined;
  Reviews: { filter?: ReviewFilter } | undefined;
  ReviewSelection: { title: string } & Pick<
    ReviewListQuery,
    'stars' | 'lang' | 'praised' | 'criticised' | 'since'
  >;
  /** Without a review, it starts at the first one of the queue. */
  Reply: { reviewId?: string; scope?: QueueScope };
  Analytics:
    { tab?: AnalyticsTab; metric?: 'views' | 'routes' | 'calls' | 'web' | 'reviews' } | undefined;
  Simulation: { months?: 1 | 3 | 12 } | undefined;
  More: undefined;
  Keywords: undefined;
  Keyword: { keywordId: string };
  ShopDetails: undefined;
  Settings: { tab?: SettingsTab } | undefined;
  Notifications: undefined;
  GoogleLink: undefined;
  AutopilotHistory: undefined;
  Posts: undefined;
  Post: { postId?: string } | undefined;
  BasicInfo: undefined;
  ListingField: { field: EditableField };
  SpecialDays: undefined;
  Menu: undefined;
  BulkMenu: undefined;
  ChangeAlerts: undefined;
  RankHistory: { keywordId: string };
  MentionHistory: { keywordId: string };
  Todos: undefined;
  Consultation: undefined;
  Surveys: undefined;
  Survey: { surveyId: string };
  SurveyEditor: { surveyId?: string } | undefined;
  /** By default, of the current shop. */
  Staff: { shopId: string } | undefined;
};

export type TabRoot = 'Home' | 'Reviews' | 'Posts' | 'Analytics' | 'More';

export type TabParams = Record<`${TabRoot}Tab`, NavigatorScreenParams<StackParams> | undefined>;

export type EntryScreenProps<Name extends keyof EntryParams> = NativeStackScreenProps<
  EntryParams,
  Name
>;

export type RoutedProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams & TabParams,
  Name
>;
