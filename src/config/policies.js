import Constants from 'expo-constants';

const TITLES = { privacy: 'Privacy policy', terms: 'Terms of use' };

/** The `{ title, url }` of each policy page that this build was given. */
export const policyPages = () =>
  Object.entries(TITLES)
    .map(([key, title]) => ({ title, url: Constants.expoConfig?.extra?.policies?.[key] }))
    .filter(({ url }) => url);
