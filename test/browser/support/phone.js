import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { PASSWORD } from '../../../dev/logins.js';
import { createAccount, runningPorts } from '../../../dev/seed/backend.js';
import { SWITCHES_EVENT, SWITCHES_KEY } from '../../../dev/switches.js';

// Failed requests are logged by the browser and by Firebase. These two notices come from libraries' web builds.
const NOT_OURS =
  /Failed to load resource|@firebase\/|props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver/;

export const newEmail = () => `${randomUUID().slice(0, 13)}@onefarer.test`;

export async function newAccount(options) {
  const email = newEmail();
  return { email, uid: await createAccount({ email, ...options }) };
}

/** One browser profile, used as a person would use their phone. */
export class Phone {
  complaints = [];

  /** With `now`, the phone's clock starts at that instant and runs on. */
  static async unbox(browser, { switches, now, ...options } = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      colorScheme: 'dark',
      locale: 'en-GB',
      timezoneId: 'Europe/Lisbon',
      ...options,
    });
    const stored = JSON.stringify({ ports: runningPorts(), storeAccount: randomUUID(), ...switches });
    await context.addInitScript(
      ([key, value]) => location.port && (localStorage[key] ??= value),
      [SWITCHES_KEY, stored],
    );
    if (now) await context.clock.install({ time: new Date(now) });
    const phone = new Phone(await context.newPage());
    await phone.page.goto(`http://localhost:${runningPorts().app}`);
    return phone;
  }

  constructor(page) {
    this.page = page;
    this.app = page.getByRole('main');
    page.on('pageerror', (error) => this.complaints.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
        this.complaints.push(message.text());
    });
  }

  find = (name, role = 'button') => this.app.getByRole(role, { name, exact: true });
  text = (text) => this.app.getByText(text).filter({ visible: true }).first();
  all = (testId) => this.app.getByTestId(testId).filter({ visible: true });
  field = (label) =>
    this.app.getByLabel(label, { exact: true }).and(this.page.locator('input:visible, textarea:visible'));
  tap = (name, role) => this.find(name, role).last().click();
  tab = (name) => this.tap(name, 'tab');
  type = (label, text) => this.field(label).fill(text);
  sees = (text, options) => expect(this.text(text)).toBeVisible(options);
  relaunch = () => this.page.reload();
  stored = () => this.page.evaluate(() => JSON.stringify(localStorage));
  foreground = () => this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  set(name, value) {
    return this.page.evaluate(
      ([key, event, change]) => {
        localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), ...change });
        window.dispatchEvent(new Event(event));
      },
      [SWITCHES_KEY, SWITCHES_EVENT, { [name]: value }],
    );
  }

  /** What a screen reader says of each, from top to bottom. A virtual list keeps them in any order. */
  labels(testId) {
    return this.all(testId).evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.ariaLabel),
    );
  }

  /** `onPage` runs on each of the six pages, once it is answered. */
  async answerQuiz({ company = 50, onPage } = {}) {
    const pages = {
      pace: () => this.tap(/^Medium/, 'radio'),
      budget: () => this.tap(/^Everyday/, 'radio'),
      categories: () => this.tap('Food', 'checkbox'),
      interests: () => this.tap('Counter dining', 'checkbox'),
      company: async () => {
        for (let left = Math.abs(company - 50); left > 0; left -= 10)
          await this.tap(company < 50 ? 'More time alone' : 'More company');
      },
      skills: () => this.sees('How practised are you?'),
    };
    for (const [name, answer] of Object.entries(pages)) {
      await answer();
      await onPage?.(name);
      await this.tap(name === 'skills' ? 'Save profile' : 'Next');
    }
    await this.sees('Where to?');
  }

  async startAsGuest({ city, ...quiz } = {}) {
    await this.tap('Continue as guest');
    await this.answerQuiz(quiz);
    if (city) await this.openCity(city);
  }

  async submitLogin(email, button, password = PASSWORD) {
    await this.type('Email', email);
    await this.type('Password', password);
    await this.tap(button);
  }

  async signIn({ email }, city) {
    await this.tap('Sign in');
    await this.submitLogin(email, 'Sign in');
    await this.sees('Where to?');
    if (city) await this.openCity(city);
  }

  async tapCity(name, state = 'open') {
    await this.type('Search by city or country', name);
    await this.tap(new RegExp(`^${name}, .*${state}`));
  }

  async openCity(name) {
    await this.tapCity(name);
    await this.all('place-card').first().waitFor();
  }

  async menu(name) {
    await this.tap('Menu');
    await this.tap(name);
  }

  async pick(field, query, role = 'radio') {
    await this.tap(field);
    await this.type('Search', query);
    await this.tap(new RegExp(query, 'i'), role);
  }

  async pickDate(field, date) {
    await this.tap(field);
    await this.type('Day', date);
    await this.tap('Done');
  }

  async addExpense(amount, { rate, note, currency, date } = {}) {
    await this.tap('Add expense');
    if (currency) await this.pick(/^Currency/, currency);
    await this.type('Amount', amount);
    if (rate) await this.type(/^Rate/, rate);
    if (note) await this.type('Note', note);
    if (date) await this.pickDate(/^Date/, date);
    await this.tap('Save expense');
  }

  async attach(file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap('Library')]);
    await chooser.setFiles(file);
    await this.find('Remove photo').waitFor();
  }

  async addEntry(text, photo) {
    await this.tap('New entry');
    await this.type('Entry', text);
    if (photo) await this.attach(photo);
    await this.tap('Save entry');
    await this.all('entry').filter({ hasText: text }).waitFor();
  }

  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return readFile(await download.path(), 'utf8');
  }
}
