import { categoryLook } from '../../constants/palettes.js';
import { isInterestLocked } from '../../utils/access.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Choice } from '../Choice.js';
import { Icon } from '../Icon.js';
import { Inline, Stack } from '../Layout.js';

/** Interests under their categories, for the quiz and the filter. `counts` adds how many places have each. */
export function InterestChoices({ categories, interests, chosenIds, insider, counts, onToggle, onLocked }) {
  function renderInterest(interest) {
    const locked = isInterestLocked(interest, insider);
    return (
      <Choice
        key={interest.id}
        locked={locked}
        on={!locked && chosenIds.includes(interest.id)}
        icon="plus"
        hue="muted"
        label={dotted(interest.name, counts && String(counts[interest.id] ?? 0))}
        onPress={() => (locked ? onLocked(interest) : onToggle(interest.id))}
      />
    );
  }

  return categories.map(({ id, name }) => {
    const own = interests.filter((interest) => interest.categoryId === id);
    const { icon, hue } = categoryLook(id);
    return (
      own.length > 0 && (
        <Stack key={id} gap="sm" role="group" aria-label={name}>
          <Inline>
            <Icon name={icon} tone={hue} size={17} />
            <AppText variant="label" tone="soft">
              {name}
            </AppText>
          </Inline>
          <Inline wrap>{own.map(renderInterest)}</Inline>
        </Stack>
      )
    );
  });
}
