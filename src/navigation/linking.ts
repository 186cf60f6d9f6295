import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // The default gives up after 150 ms, which loses the link on a slow cold start.
  getInitialURL: getLinkingURL,
  config: {
    // A link to a detail screen from a cold start gets the tabs beneath it, so Back works.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Today: 'today',
          Closet: 'closet',
          Outfits: 'outfits',
          Fitting: { path: 'try-on', parse: { itemIds: (ids: string) => ids.split(',') } },
          Feed: 'feed',
        },
      },
      ItemDetail: 'items/:itemId',
      SavedOutfit: 'outfits/:outfitId',
      PostDetail: 'posts/:postId',
      Calendar: 'calendar',
      Stats: 'stats',
      Profile: 'profile',
      Settings: 'settings',
    },
  },
};
