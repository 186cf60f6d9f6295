import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const SOURCES = {
  calendar: require('../../../assets/illustrations/calendar.webp'),
  closet: require('../../../assets/illustrations/closet.webp'),
  done: require('../../../assets/illustrations/done.webp'),
  error: require('../../../assets/illustrations/error.webp'),
  feed: require('../../../assets/illustrations/feed.webp'),
  fitting: require('../../../assets/illustrations/fitting.webp'),
  location: require('../../../assets/illustrations/location.webp'),
  mail: require('../../../assets/illustrations/mail.webp'),
  offline: require('../../../assets/illustrations/offline.webp'),
  outfits: require('../../../assets/illustrations/outfits.webp'),
  search: require('../../../assets/illustrations/search.webp'),
  stats: require('../../../assets/illustrations/stats.webp'),
  welcome: require('../../../assets/illustrations/welcome.webp'),
};

export type IllustrationName = keyof typeof SOURCES;

type Props = { name: IllustrationName; height: number };

export function Illustration({ name, height }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      source={SOURCES[name]}
      contentFit="contain"
      style={{ alignSelf: 'stretch', height }}
    />
  );
}
