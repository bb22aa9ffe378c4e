// The six questions. Each `Answers` takes the field's `value` and `onChange`, and what the quiz screen adds.
import { StyleSheet } from 'react-native';
import { DIFFICULTIES } from '../../constants/catalogue.js';
import { BUDGETS, PACES } from '../../constants/options.js';
import { categoryLook } from '../../constants/palettes.js';
import { SIZE } from '../../constants/scales.js';
import { toggled } from '../../utils/collections.js';
import { costSigns } from '../../utils/placeSummary.js';
import { AppText } from '../AppText.js';
import { Choice, ChoiceCard, ChoiceTile } from '../Choice.js';
import { Labelled } from '../forms/Labelled.js';
import { Inline, Stack } from '../Layout.js';
import { InterestChoices } from '../places/InterestChoices.js';
import { Segmented } from '../Segmented.js';
import { Tile } from '../Tile.js';
import { CompanyQuestion } from './CompanyQuestion.js';

const SKILL_LEVELS = Object.entries(DIFFICULTIES).map(([level, label]) => ({ value: Number(level), label }));

const OneOf = ({ label, options, lead, value, onChange }) => (
  <Stack gap="sm" role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <ChoiceCard
        key={option.value}
        {...option}
        lead={lead(option)}
        on={value === option.value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Stack>
);

const PaceAnswers = (props) => (
  <OneOf {...props} label="Pace" options={PACES} lead={({ icon }) => <Tile icon={icon} hue="accent" />} />
);

const BudgetAnswers = (props) => (
  <OneOf
    {...props}
    label="Budget"
    options={BUDGETS}
    lead={({ value }) => (
      <AppText variant="title" tone="soft" style={styles.signs}>
        {costSigns(value)}
      </AppText>
    )}
  />
);

const CategoryAnswers = ({ index, value, onChange }) => (
  <Inline wrap stretch>
    {index.categories.map(({ id, name }) => (
      <ChoiceTile
        key={id}
        label={name}
        {...categoryLook(id)}
        on={value.includes(id)}
        onPress={() => onChange(toggled(value, id))}
      />
    ))}
  </Inline>
);

function InterestAnswers({ index, answers, insider, value, onChange, onLocked }) {
  const isChosen = ({ id }) => answers.categoryIds.includes(id);
  return (
    <InterestChoices
      categories={[...index.categories].sort((a, b) => isChosen(b) - isChosen(a))}
      interests={index.interests}
      chosenIds={value}
      insider={insider}
      onToggle={(id) => onChange(toggled(value, id))}
      onLocked={({ name }) => onLocked(name)}
    />
  );
}

function SkillAnswers({ index, insider, value, onChange, onLocked }) {
  if (!insider) {
    return (
      <Inline wrap>
        {index.activities.map(({ id, name }) => (
          <Choice
            key={id}
            locked
            on={false}
            label={name}
            onPress={() => onLocked(`Your ${name.toLowerCase()} level`)}
          />
        ))}
      </Inline>
    );
  }
  function choose(id, level) {
    const { [id]: current, ...others } = value;
    onChange(current === level ? others : { ...others, [id]: level });
  }
  return (
    <Stack>
      {index.activities.map(({ id, name }) => (
        <Labelled key={id} label={name}>
          <Segmented
            label={name}
            options={SKILL_LEVELS}
            value={value[id]}
            onChange={(level) => choose(id, level)}
          />
        </Labelled>
      ))}
    </Stack>
  );
}

export const QUESTIONS = [
  {
    field: 'pace',
    title: 'How do you like your days?',
    hint: 'It decides how long a good visit is.',
    Answers: PaceAnswers,
  },
  {
    field: 'budget',
    title: 'What do you like to spend?',
    hint: 'Measured against each city’s own prices.',
    Answers: BudgetAnswers,
  },
  {
    field: 'categoryIds',
    title: 'What gets you out of the door?',
    hint: 'Choose one or more.',
    Answers: CategoryAnswers,
  },
  {
    field: 'interestIds',
    title: 'Anything you really love?',
    hint: 'Optional, but it sharpens your matches most.',
    Answers: InterestAnswers,
    locked: 'Each locked interest',
  },
  {
    field: 'company',
    title: 'How much company do you usually want?',
    hint: 'You can lean either way on any evening.',
    Answers: CompanyQuestion,
  },
  {
    field: 'skills',
    title: 'How practised are you?',
    hint: 'Optional. Places far from your level drop down the list.',
    Answers: SkillAnswers,
    locked: 'Matching by skill',
  },
];

const styles = StyleSheet.create({ signs: { minWidth: SIZE.target } });
