import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: { requiredItemId?: string } | undefined;
  Closet: undefined;
  Outfits: undefined;
  Fitting: { itemIds: string[]; outfitId?: string } | undefined;
  Feed: { styleTag?: string } | undefined;
};

export type StackParams = {
  SignIn: { token: string } | undefined;
  SignUp: { email: string };
  VerifyEmail: { email: string };
  ResetPassword: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CitySearch: undefined;

  AddItem: { draftId: string; origin: 'camera' | 'library' | 'review' };
  ImportReview: undefined;
  ItemDetail: { itemId: string; isNew?: boolean };
  EditItem: { itemId: string };
  Stats: undefined;

  SavedOutfit: { outfitId: string };
  OutfitBuilder: { outfitId?: string; itemIds?: string[] } | undefined;
  Calendar: { date: string } | undefined;

  FittingResult: { fittingId: string };
  FittingOverlay: { itemIds: string[] };

  CreatePost: { outfitId: string } | { fittingId: string };
  PostDetail: { postId: string };
  Moderation: undefined;

  Profile: undefined;
  Settings: undefined;
  EditName: undefined;
  ChangePassword: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends StackParams {}
  }
}
