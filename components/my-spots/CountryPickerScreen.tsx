import { FlashList } from '@shopify/flash-list';
import { createSearchIndex, searchItems } from '@sumbi/models/search';
import { uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COUNTRY_NAMES } from '../../services/country-names';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import type { Formatter } from '../../translation/formatter';
import { ListRow, Screen, SearchField, useFormatter } from '../common';
import type { ScreenProps } from '../navigation';
import { NoMatch } from './NoMatch';

/** Indexes the names in every language, in the alphabetical order of the user's. */
function createCountryIndex({ language, getCountryName }: Formatter) {
  const collator = new Intl.Collator(language);
  const countryCodes = Object.keys(COUNTRY_NAMES).sort((a, b) =>
    collator.compare(getCountryName(a), getCountryName(b)),
  );
  return createSearchIndex(countryCodes, code => [
    [getCountryName(code)],
    [code, ...Object.values(COUNTRY_NAMES[code]!)],
  ]);
}

export function CountryPickerScreen({
  route,
  navigation,
}: ScreenProps<'CountryPicker'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const index = useMemo(() => createCountryIndex(formatter), [formatter]);
  const selectedCode = route.params.countryCode;
  const matches = searchItems(index, query);
  const options =
    query.trim() === '' ? uniq([selectedCode, null, ...matches]) : matches;

  return (
    <Screen>
      <SearchField
        query={query}
        placeholder={t('mySpots.country.search')}
        onChangeQuery={setQuery}
        style={styles.search}
      />
      <FlashList
        // Each search starts at the top of its results.
        key={query}
        data={options}
        keyExtractor={String}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: countryCode }) => (
          <ListRow
            title={
              countryCode
                ? formatter.getCountryName(countryCode)
                : t('mySpots.country.none')
            }
            isSelected={countryCode === selectedCode}
            onPress={() =>
              navigation.popTo(
                'MySpotEditor',
                { selection: { countryCode } },
                { merge: true },
              )
            }
          />
        )}
        ListEmptyComponent={NoMatch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_MARGIN, marginTop: 12, marginBottom: 4 },
});
