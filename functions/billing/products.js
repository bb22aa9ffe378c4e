export const APP_ID = 'com.onefarer.app';

export const PLAN_BY_PRODUCT = new Map([
  ['onefarer.wanderer.monthly', 'wanderer'],
  ['onefarer.insider.monthly', 'insider'],
]);
