export const PLANS = {
  wanderer: { name: 'Wanderer', icon: 'earth', productId: 'onefarer.wanderer.monthly' },
  insider: { name: 'Insider', icon: 'key-variant', productId: 'onefarer.insider.monthly' },
};

export const PLAN_IDS = Object.keys(PLANS);
