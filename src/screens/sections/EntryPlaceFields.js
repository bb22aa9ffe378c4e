import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { CitySheet } from '../../components/cities/CitySheet.js';
import { PickField } from '../../components/forms/PickField.js';
import { PickSheet } from '../../components/overlays/PickSheet.js';
import {
  cityKey,
  selectCitiesById,
  selectContentOf,
  selectIsLocked,
  selectRequest,
  selectTaxonomy,
} from '../../store/catalogue.js';
import { loadCity } from '../../store/cityLoading.js';
import { cityFields, placeFields } from '../../store/entryOpening.js';
import { byName } from '../../utils/text.js';

function PlaceSheet({ cityId, placeId, onPick, onClose }) {
  const dispatch = useDispatch();
  const places = useSelector((state) => selectContentOf(state, cityId)?.places);
  const { categories } = useSelector(selectTaxonomy);
  const whyNone = useSelector((state) =>
    selectIsLocked(state, cityId)
      ? 'This city’s places come with Wanderer.'
      : (selectRequest(state, cityKey(cityId)).error ?? 'Loading places…'),
  );

  useEffect(() => {
    dispatch(loadCity(cityId));
  }, [cityId, dispatch]);

  const options = [...(places ?? [])]
    .sort(byName)
    .map(({ id, name, categoryId }) => ({ key: id, title: name, detail: categories[categoryId]?.name }));
  return (
    <PickSheet
      title="Place"
      options={options}
      pickedKeys={[placeId]}
      emptyText={places ? undefined : whyNone}
      onPick={(key) => onPick(places.find(({ id }) => id === key))}
      onClose={onClose}
    />
  );
}

/** An entry's city, and the place in it that the entry is about. */
export function EntryPlaceFields({ editor, trip }) {
  const cities = useSelector(selectCitiesById);
  const [cityId, cityName, placeId, placeName] = useWatch({
    control: editor.form.control,
    name: ['cityId', 'cityName', 'placeId', 'placeName'],
  });
  const setCity = (id) => id !== cityId && editor.change({ ...cityFields(cities[id]), ...placeFields() });
  const setPlace = (place) => editor.change(placeFields(place));
  return (
    <>
      <PickField
        label="City"
        text={cityName}
        placeholder="Somewhere else"
        onClear={setCity}
        picker={(close) => (
          <CitySheet
            title="City"
            cities={cities}
            firstIds={trip.cityIds}
            pickedKeys={[cityId]}
            onPick={setCity}
            onClose={close}
          />
        )}
      />
      {cityId && (
        <PickField
          label="Place"
          text={placeName}
          placeholder="Link a place"
          onClear={setPlace}
          picker={(close) => (
            <PlaceSheet cityId={cityId} placeId={placeId} onPick={setPlace} onClose={close} />
          )}
        />
      )}
    </>
  );
}
