export const PACES = [
  { value: 'slow', label: 'Slow', detail: 'One or two things a day, and time to linger', icon: 'tortoise' },
  { value: 'medium', label: 'Medium', detail: 'A few stops, with room to wander', icon: 'walk' },
  { value: 'fast', label: 'Fast', detail: 'Short visits, and plenty of them', icon: 'run-fast' },
];

export const BUDGETS = [
  { value: 1, label: 'Shoestring', detail: 'Free things and street prices' },
  { value: 2, label: 'Everyday', detail: 'What locals pay on a normal day' },
  { value: 3, label: 'Comfortable', detail: 'Happy to pay for a treat' },
  { value: 4, label: 'All out', detail: 'The best, whatever it costs' },
];

export const TONIGHT_POSITIONS = [
  { value: 'solo', label: 'Solo-leaning', tone: 'solo' },
  { value: 'usual', label: 'My usual' },
  { value: 'social', label: 'Social-leaning', tone: 'social' },
];

export const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export const EXPENSE_CATEGORIES = {
  food: { label: 'Food', icon: 'silverware-fork-knife', hue: 'orange' },
  stay: { label: 'Stay', icon: 'bed-outline', hue: 'violet' },
  transport: { label: 'Transport', icon: 'train', hue: 'blue' },
  activity: { label: 'Activity', icon: 'ticket-outline', hue: 'green' },
  other: { label: 'Other', icon: 'shopping-outline', hue: 'pink' },
};
