import { createSearchIndex, searchItems } from '@sumbi/models/search';
import { uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_NAMES } from '../../services/country-names';
import type { Formatter } from '../../translation/formatter';
import { List, ListRow, SearchScreen, useFormatter } from '../common';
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
    <SearchScreen
      query={query}
      placeholder={t('mySpots.country.search')}
      onChangeQuery={setQuery}
    >
      <List
        scrollResetKey={query}
        data={options}
        keyExtractor={String}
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
    </SearchScreen>
  );
}
