export const REGIONS = {
  europe: 'Europe',
  'middle-east-caucasus': 'Middle East & Caucasus',
  asia: 'Asia',
  africa: 'Africa',
  'north-america': 'North America',
  'central-america-caribbean': 'Central America & Caribbean',
  'south-america': 'South America',
  oceania: 'Oceania',
};

export const MEETUP_TYPES = {
  language: { label: 'Language exchange', icon: 'translate', hue: 'blue' },
  run: { label: 'Run', icon: 'run', hue: 'green' },
  games: { label: 'Games', icon: 'dice-5-outline', hue: 'violet' },
  dinner: { label: 'Shared meal', icon: 'pot-steam-outline', hue: 'red' },
  other: { label: 'Gathering', icon: 'account-group-outline', hue: 'yellow' },
};

/** In the order shown. */
export const EMERGENCY_SERVICES = {
  general: { label: 'Any emergency', icon: 'alarm-light-outline' },
  police: { label: 'Police', icon: 'police-badge-outline' },
  ambulance: { label: 'Ambulance', icon: 'ambulance' },
  fire: { label: 'Fire', icon: 'fire' },
  tourist: { label: 'Tourist help', icon: 'lifebuoy' },
};

export const DIFFICULTIES = { 1: 'Beginner', 2: 'Intermediate', 3: 'Experienced' };

export const COST_LEVELS = { 1: 'Free or pocket change', 2: 'Everyday prices', 3: 'A treat', 4: 'A splurge' };

/** The bands of the scoring guide in docs/catalogue.md, highest first. */
export const SCORES = {
  solo: {
    label: 'Solo',
    field: 'soloScore',
    icon: 'account',
    question: 'How well it works for one person',
    bands: [
      [85, 'Made for one'],
      [70, 'Easy alone'],
      [50, 'Fine alone'],
      [30, 'Takes some nerve'],
      [0, 'Awkward alone'],
    ],
  },
  social: {
    label: 'Social',
    field: 'socialScore',
    icon: 'chat',
    question: 'How likely you are to end up talking',
    bands: [
      [85, 'Talk is a given'],
      [70, 'Talk is likely'],
      [50, 'Even odds of a chat'],
      [30, 'A few words'],
      [0, 'Left in peace'],
    ],
  },
};
