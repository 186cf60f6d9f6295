import { data as currencies } from 'currency-codes';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { foldText } from '../../domain/text';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

const COMMON_CURRENCIES = ['AUD', 'CAD', 'CHF', 'CNY', 'EUR', 'GBP', 'INR', 'JPY', 'USD'];

type Props = {
  isVisible: boolean;
  currency: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
};

export function CurrencySheet({ isVisible, currency, onSelect, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const matches = sortBy(
    currencies.filter((entry) => foldText(`${entry.code} ${entry.currency}`).includes(foldedQuery)),
    [({ code }) => code !== currency, ({ code }) => !COMMON_CURRENCIES.includes(code), 'currency'],
  );

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title="Currency"
      onClose={onClose}
      onClosed={() => setQuery('')}
    >
      <SearchField
        label="Search currencies"
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      <AppText variant="caption" color="secondaryText" style={[styles.inset, styles.note]}>
        Prices you have entered are not converted.
      </AppText>
      <FlatList
        data={matches}
        keyExtractor={(entry) => entry.code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState illustration="search" title="No currency found" />}
        renderItem={({ item: entry }) => (
          <ListRow
            label={entry.currency}
            value={entry.code}
            accessory={entry.code === currency && <Icon name="check" color="accentText" />}
            onPress={() => {
              onSelect(entry.code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter },
  note: { marginVertical: spacing.sm },
  list: { paddingHorizontal: spacing.gutter },
});
