export const PASSWORD = 'onefarer-dev';

export const LOGINS = [
  { email: 'visitor@onefarer.test', plans: [] },
  { email: 'wanderer@onefarer.test', plans: ['wanderer'] },
  { email: 'insider@onefarer.test', plans: ['insider'] },
  { email: 'both@onefarer.test', plans: ['wanderer', 'insider'], livedIn: true },
  { email: 'expired@onefarer.test', plans: ['wanderer'], lapsed: true },
];
