import { useNavigationState } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BlankState } from '../components/BlankState.js';
import { CityRow } from '../components/cities/CityRow.js';
import { List, ListHeading } from '../components/List.js';
import { Page, TopBar } from '../components/Page.js';
import { GroupSlice } from '../components/Rows.js';
import { SearchBox } from '../components/SearchBox.js';
import { ROUTES } from '../constants/routes.js';
import { useOpenCity } from '../hooks/useOpenCity.js';
import { cityKey, selectIndex, selectStored } from '../store/catalogue.js';
import { loadIndex } from '../store/cityLoading.js';
import { selectWanderer } from '../store/plans.js';
import { isCityLocked } from '../utils/access.js';
import { cityRows } from '../utils/cityList.js';
import { IndexGate } from './sections/gates.js';
import { MyThings } from './sections/MyThings.js';

export function CitiesScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const openCity = useOpenCity();
  const isRoot = useNavigationState((state) => state.routes[0].key === route.key);
  const { cities } = useSelector(selectIndex);
  const stored = useSelector(selectStored);
  const wanderer = useSelector(selectWanderer);
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => cityRows(cities, wanderer, ({ id }) => stored[cityKey(id)]),
    [cities, stored, wanderer],
  )(query);

  const open = useCallback(
    ({ id, name }, locked) =>
      locked
        ? navigation.navigate(ROUTES.plans, { plan: 'wanderer', subject: name, cityId: id })
        : openCity(id),
    [navigation, openCity],
  );

  const renderRow = ({ item: { heading, item: city, isFirst, isLast } }) =>
    heading ? (
      <ListHeading title={heading} />
    ) : (
      <GroupSlice isFirst={isFirst} isLast={isLast}>
        <CityRow
          city={city}
          locked={isCityLocked(city, wanderer)}
          stored={stored[cityKey(city.id)]}
          onOpen={open}
        />
      </GroupSlice>
    );

  return (
    <Page>
      <TopBar title="Where to?" onBack={isRoot ? null : undefined}>
        <MyThings />
      </TopBar>
      <IndexGate what="the cities">
        <SearchBox label="Search by city or country" value={query} onChange={setQuery} />
        {rows.length ? (
          <List
            rows={rows}
            topFor={query}
            renderItem={renderRow}
            onRefresh={() => dispatch(loadIndex({ force: true }))}
          />
        ) : (
          <BlankState
            drawing="search"
            title="No city by that name"
            reason={`We cover ${cities.length} so far. Try its country.`}
            action={{ label: 'Show all cities', onPress: () => setQuery('') }}
          />
        )}
      </IndexGate>
    </Page>
  );
}
