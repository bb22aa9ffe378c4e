import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BlankState } from '../../components/BlankState.js';
import { Button } from '../../components/Button.js';
import { Section } from '../../components/Card.js';
import { Choice } from '../../components/Choice.js';
import { Inline } from '../../components/Layout.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { Footer, Scroller } from '../../components/Page.js';
import { FilterBar } from '../../components/places/FilterBar.js';
import { InterestChoices } from '../../components/places/InterestChoices.js';
import { TonightControl } from '../../components/places/TonightControl.js';
import { categoryLook } from '../../constants/palettes.js';
import { ROUTES } from '../../constants/routes.js';
import { usePlaceFilters } from '../../hooks/usePlaceFilters.js';
import { selectInsider } from '../../store/plans.js';
import { selectFiltered } from '../../store/ranking.js';
import { filtersReset } from '../../store/tonight.js';
import { describeUnknownHours } from '../../utils/filters.js';
import { plural } from '../../utils/text.js';

function FilterSheet({ controls, onClose }) {
  const navigation = useNavigation();
  const insider = useSelector(selectInsider);
  const { shown } = useSelector(selectFiltered);

  function offerInsider({ id, name }) {
    onClose();
    navigation.navigate(ROUTES.plans, { plan: 'insider', subject: name, interestId: id });
  }

  return (
    <Sheet tall title="Filters" onClose={onClose}>
      <Scroller>
        <Section title="Categories">
          <Inline wrap>
            {controls.categories.map(({ id, name }) => (
              <Choice
                key={id}
                {...categoryLook(id)}
                label={`${name} · ${controls.counts.categories[id] ?? 0}`}
                on={controls.filters.categoryIds.includes(id)}
                onPress={() => controls.toggleCategory(id)}
              />
            ))}
          </Inline>
        </Section>
        <Section title="Interests">
          <InterestChoices
            categories={controls.allCategories}
            interests={controls.interests}
            chosenIds={controls.filters.interestIds}
            counts={controls.counts.interests}
            insider={insider}
            onToggle={controls.toggleInterest}
            onLocked={offerInsider}
          />
        </Section>
      </Scroller>
      <Footer>
        <Button label={`Show ${plural(shown.size, 'place')}`} onPress={onClose} />
      </Footer>
    </Sheet>
  );
}

/** Tonight and the filters, pinned above the Shortlist and the Map. */
export const PlaceControls = memo(function PlaceControls() {
  const controls = usePlaceFilters();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <TonightControl value={controls.tonight} onChange={controls.setTonight} />
      <FilterBar
        filters={controls.filters}
        counts={controls.counts}
        categories={controls.categories}
        offersWalking={controls.offersWalking}
        onToggle={controls.toggle}
        onToggleCategory={controls.toggleCategory}
        onOpenAll={useCallback(() => setChoosing(true), [])}
      />
      {choosing && <FilterSheet controls={controls} onClose={() => setChoosing(false)} />}
    </>
  );
});

export function NoMatches() {
  const dispatch = useDispatch();
  const { unknownHours } = useSelector(selectFiltered);
  return (
    <BlankState
      drawing="search"
      title="No places match these filters"
      reason={describeUnknownHours(unknownHours) ?? 'Take one off, or start again.'}
      action={{ label: 'Reset filters', onPress: () => dispatch(filtersReset()) }}
    />
  );
}
