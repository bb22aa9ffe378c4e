import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/constants/routes.js';
import { launch, tap, type } from './support/app.js';

const drawn = new Set();

/** Taps its way somewhere, and checks that `text` shows there. */
async function reach(text, ...labels) {
  await tap(...labels);
  expect(screen.getAllByText(text)).not.toHaveLength(0);
  for (const { props } of screen.UNSAFE_root.findAll(({ props }) => props.route?.name))
    drawn.add(props.route.name);
}

async function arrive() {
  await reach('Good places for one');
  await reach('Welcome back', 'Sign in');
  await reach('Enter your email.', 'Sign in');
  await reach('How do you like your days?', 'Back', 'Continue as guest');
  await tap(
    /^Medium/,
    'Next',
    /^Everyday/,
    'Next',
    'Food',
    'Next',
    'Noodles',
    'Next',
    'More time alone',
    'Next',
  );
  await reach('Your climbing level comes with Insider.', /^Climbing/);
  await reach('Where to?', 'Save profile');
  await reach('Vila Alta comes with Wanderer', /^Vila Alta/);
  await reach(/^3 places ranked/, 'Back', /^Porto Claro/);
}

async function goOut() {
  await reach(/^2 places ranked/, 'Filters', /^Food · /, 'Show 2 places');
  await reach('We don’t know this place’s hours.', 'Reset filters', /^Harbour Wall/);
  await reach('Every seat faces the kitchen.', 'Back', /^Quiet Counter/);
  await reach('O Balcão', 'Save', 'Show to a driver');
  await reach('Tonight', 'Done', 'Back', 'Map', 'Legend', 'Close');
  await reach('Every Tuesday', 'Meetups', /^Board games night/);
  await reach('Mesa para um', 'Back', 'Essentials');
}

async function keepRecords() {
  await reach('New trip', 'Budget', 'Plan a trip first');
  await type('Daily limit in USD', '50');
  await reach('New expense', 'Save trip', 'Add expense');
  await type('Amount', '25,50');
  await type(/^Rate/, '2');
  await reach('Over limit', 'Save expense');
  await reach('New entry', 'Back', 'Journal', 'New entry');
  await type('Entry', 'Noodles by the harbour.');
  await reach('Noodles by the harbour.', 'Save entry');
  await reach('Quiet Counter', 'Back', 'Menu', 'Saved places');
}

async function changeSettings() {
  await reach('Appearance', 'Back', 'Menu', 'Settings');
  await reach('Version 1.2.3', 'Dark', /^Home currency/, /^AUD/, 'About Onefarer');
  await reach('Convert to AUD', 'Back', 'Back', 'Budget', 'Convert');
}

async function createAccount() {
  await reach('Create your account', 'Back', 'Back', 'Menu', 'Settings', /^Create account/);
  await type('Email', 'ana@example.com');
  await type('Password', 'long enough');
  await reach('ana@example.com', 'Create account');
  await reach('Delete your account?', 'Delete account');
}

test('every screen draws with no error, warning or string outside <Text>', async () => {
  await launch();
  for (const leg of [arrive, goOut, keepRecords, changeSettings, createAccount]) await leg();
  expect(drawn).toEqual(new Set(Object.values(ROUTES)));
});
