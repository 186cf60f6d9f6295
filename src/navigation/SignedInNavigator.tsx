import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useProfileRefresh } from '../queries/profile';
import { AddItemScreen } from '../screens/AddItemScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { CitySearchScreen } from '../screens/CitySearchScreen';
import { CreatePostScreen } from '../screens/CreatePostScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EditItemScreen } from '../screens/EditItemScreen';
import { EditNameScreen } from '../screens/EditNameScreen';
import { FittingOverlayScreen } from '../screens/FittingOverlayScreen';
import { FittingResultScreen } from '../screens/FittingResultScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OutfitBuilderScreen } from '../screens/OutfitBuilderScreen';
import { PostDetailScreen } from '../screens/PostDetailScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SavedOutfitScreen } from '../screens/SavedOutfitScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { useProfile, useSessionStore } from '../stores/sessionStore';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function SignedInNavigator(): ReactElement {
  useProfileRefresh();
  const isOnboarded = useProfile().is_onboarded;
  const isResettingPassword = useSessionStore((state) => state.isResettingPassword);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isResettingPassword ? (
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      ) : !isOnboarded ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="PostDetail" component={PostDetailScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="Stats" component={StatsScreen} />
          <Stack.Screen name="SavedOutfit" component={SavedOutfitScreen} />
          <Stack.Screen name="FittingResult" component={FittingResultScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Group screenOptions={{ presentation: 'modal' }}>
            <Stack.Screen name="AddItem" component={AddItemScreen} />
            <Stack.Screen name="EditItem" component={EditItemScreen} />
            <Stack.Screen name="CreatePost" component={CreatePostScreen} />
            <Stack.Screen name="EditName" component={EditNameScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          </Stack.Group>
          {/* Full screen, so that a downward drag on a canvas cannot dismiss it on iOS. */}
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
            <Stack.Screen name="OutfitBuilder" component={OutfitBuilderScreen} />
            <Stack.Screen name="FittingOverlay" component={FittingOverlayScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="CitySearch"
        component={CitySearchScreen}
        options={{ presentation: 'modal' }}
      />
    </Stack.Navigator>
  );
}
