import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { categoryLook } from '../../constants/palettes.js';
import { SPACE } from '../../constants/scales.js';
import { dotted } from '../../utils/text.js';
import { Chip } from '../Chip.js';

const TIMED_CHIPS = [
  { value: 'openNow', label: 'Open now', icon: 'clock-outline' },
  { value: 'evening', label: 'This evening', icon: 'weather-sunset-down' },
  { value: 'walkable', label: 'Walkable now', icon: 'walk' },
];

export const FilterBar = memo(function FilterBar({
  filters,
  counts,
  categories,
  offersWalking,
  onToggle,
  onToggleCategory,
  onOpenAll,
}) {
  const chosen = filters.categoryIds.length + filters.interestIds.length;
  return (
    <View role="group" aria-label="Filters">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip label={dotted('Filters', chosen)} icon="tune-variant" on={chosen > 0} onPress={onOpenAll} />
        {TIMED_CHIPS.filter(({ value }) => value !== 'walkable' || offersWalking).map((chip) => (
          <Chip
            key={chip.value}
            {...chip}
            count={counts[chip.value]}
            on={filters[chip.value]}
            onPress={onToggle}
          />
        ))}

        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            value={id}
            label={name}
            {...categoryLook(id)}
            count={counts.categories[id] ?? 0}
            on={filters.categoryIds.includes(id)}
            onPress={onToggleCategory}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xxs },
});
