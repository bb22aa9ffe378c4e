import { PLANS } from '../../src/constants/plans.js';
import { callEmulator } from '../callable.js';
import { LOGINS } from '../logins.js';
import { switches } from '../switches.js';
import { askSystem } from './systemSheet.js';

const PRICES = { [PLANS.wanderer.productId]: '€4.99', [PLANS.insider.productId]: '€2.99' };
const BUTTONS = {
  purchased: 'Pay',
  pending: 'Leave pending',
  declined: 'Decline the card',
  cancelled: 'Cancel',
};

// A test login has a store account of its own name, under which it bought its plans.
function storeAccount() {
  const email = JSON.parse(localStorage.getItem('onefarer/account'))?.value.email;
  return LOGINS.some((login) => login.email === email) ? email : switches().storeAccount;
}

export const callStore = (action, data) =>
  callEmulator(switches().ports, 'devStore', { action, storeAccount: storeAccount(), ...data });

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
