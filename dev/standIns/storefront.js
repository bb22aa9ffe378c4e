import { callEmulator } from '../callable.js';
import { switches } from '../switches.js';
import { askSystem } from './systemSheet.js';

const PRICES = { 'onefarer.wanderer.monthly': '€4.99', 'onefarer.insider.monthly': '€2.99' };
const BUTTONS = {
  purchased: 'Pay',
  pending: 'Leave pending',
  declined: 'Decline the card',
  cancelled: 'Cancel',
};

export const callStore = (action, data) =>
  callEmulator(switches().ports, 'devStore', { action, storeAccount: switches().storeAccount, ...data });

export const storefront = {
  getProducts: async (productIds) =>
    productIds.map((productId) => ({ productId, price: PRICES[productId], period: 'month' })),

  async purchase(productId, accountToken) {
    const outcome = await askSystem(
      'Stand-in store',
      `${productId}, ${PRICES[productId]} a month. No money moves.`,
      BUTTONS,
    );
    if (outcome === 'declined' || outcome === 'cancelled') return { outcome };
    return {
      outcome,
      ...(await callStore('purchase', { productId, accountToken, pending: outcome === 'pending' })),
    };
  },

  ownedPurchases: () => callStore('owned'),

  finish: async () => {},
};
