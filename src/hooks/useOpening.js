import { useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from './useServices.js';

/** What a form opens with: `read(state, newId)`, once. A sync that arrives while one types changes nothing under it. */
export function useOpening(read) {
  const store = useStore();
  const { newId } = useServices();
  return useState(() => read(store.getState(), newId))[0];
}
