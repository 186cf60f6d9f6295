import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '../components/common/Icon';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';

const CREDITS = [
  {
    label: 'Open-Meteo',
    description: 'Weather data, CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    label: 'GeoNames',
    description: 'City names and locations, CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    label: 'Clothing dataset',
    description:
      'The photos that taught Wearcast to tag clothes, collected and labelled by Alexey Grigorev and contributors, CC0',
    url: 'https://github.com/alexeygrigorev/clothing-dataset',
  },
  {
    label: 'Plus Jakarta Sans',
    description: 'Typeface, SIL Open Font License',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
];

export function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <NavigationHeader title="Data credits" />
      <ScreenContent>
        <ListGroup>
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow
              key={url}
              {...credit}
              accessory={<Icon name="open-in-new" size={18} color="secondaryText" />}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
