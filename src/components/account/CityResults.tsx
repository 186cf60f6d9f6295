import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { City } from '../../api/generated';
import { useCitySearch } from '../../queries/cities';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';

const SKELETON_ROW_COUNT = 4;

type Props = { query: string; onSelect: (city: City) => void };

export function CityResults({ query, onSelect }: Props): ReactElement {
  const { data: cities, error, refetch } = useCitySearch(query);

  if (query === '') {
    return (
      <EmptyState
        illustration="location"
        title="Where do you get dressed?"
        message="We use your city only to get its weather."
      />
    );
  }
  if (error) {
    return <ErrorState title="We couldn’t search cities" error={error} onRetry={refetch} />;
  }
  if (!cities) {
    return (
      <>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} style={{ height: 44 }} />
        ))}
      </>
    );
  }
  if (cities.length === 0) {
    return (
      <EmptyState
        illustration="location"
        title="No city found"
        message="Check the spelling, or try the nearest large town."
      />
    );
  }
  return (
    <View>
      {cities.map((city) => (
        <ListRow
          key={`${city.name},${city.lat},${city.lon}`}
          icon="map-marker-outline"
          label={city.name}
          description={[city.region, city.country].filter(Boolean).join(', ')}
          onPress={() => onSelect(city)}
        />
      ))}
    </View>
  );
}
