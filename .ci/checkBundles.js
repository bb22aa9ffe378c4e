// Exports the production entry for both phones, and checks each bundle's size and what it holds.
import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import babel from '@babel/core';
import { inRoot, supervise } from '../dev/launcher/processes.js';
import { exportPhoneBundles } from '../dev/launcher/rig.js';
import { LOGINS, PASSWORD } from '../dev/logins.js';
import { readCatalogue } from '../scripts/lib/catalogue.js';

const MOST_BYTES = 6_000_000;

/** Every string written in a folder's code. */
function stringsIn(folder) {
  const strings = [];
  for (const file of readdirSync(inRoot(folder), { recursive: true }).filter((name) =>
    name.endsWith('.js'),
  )) {
    const tree = babel.parseSync(readFileSync(inRoot(folder, file), 'utf8'), {
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    babel.traverse(tree, {
      'StringLiteral|JSXText|TemplateElement'({ node: { value } }) {
        strings.push((value.cooked ?? value).trim());
      },
    });
  }
  return strings;
}

// A single word or a short pair could be any library's.
const isTelling = (text) => typeof text === 'string' && text.length >= 14 && text.includes(' ');

/** Texts by kind that would give away something that must not ship. */
function giveaways() {
  const appText = stringsIn('src').join('\n');
  const theirOwn = (texts) =>
    [...new Set(texts)].filter((text) => isTelling(text) && !appText.includes(text));
  const { places, meetups, phrases } = readCatalogue(inRoot('content')).catalogue;
  return {
    'stand-in': theirOwn(['dev/standIns', 'dev/panel', 'dev/seed'].flatMap(stringsIn)),
    'test login': [PASSWORD, ...LOGINS.map(({ email }) => email)],
    catalogue: theirOwn([
      ...places.map(({ whyAlone }) => whyAlone),
      ...meetups.map(({ expectations }) => expectations),
      ...phrases.map(({ local }) => local),
    ]),
  };
}

// Hermes stores a string as ASCII if it can, and otherwise as UTF-16.
const holds = (bundle, text) => bundle.includes(text) || bundle.includes(Buffer.from(text, 'utf16le'));

function checkBundle(platform, bundle, unshipped) {
  // The control: the same search must find the app's own messages, in both encodings.
  const controls = stringsIn('src/utils').filter((text) => isTelling(text) && text.endsWith('.'));
  const encodings = new Set(controls.map((text) => bundle.includes(text)));
  if (encodings.size < 2 || !controls.every((text) => holds(bundle, text)))
    throw new Error(
      `The app’s own text can’t be found in the ${platform} bundle, so the search proves nothing.`,
    );

  for (const [kind, texts] of Object.entries(unshipped)) {
    if (!texts.length) throw new Error(`There is no ${kind} text to look for.`);
    const found = texts.find((text) => holds(bundle, text));
    if (found) throw new Error(`The ${platform} bundle holds ${kind} text: ${found}`);
  }

  const size = `${(bundle.length / 1e6).toFixed(2)} MB`;
  if (bundle.length > MOST_BYTES)
    throw new Error(`The ${platform} bundle is ${size}, over ${MOST_BYTES / 1e6} MB.`);
  const counts = Object.entries(unshipped).map(([kind, texts]) => `${texts.length} ${kind}`);
  console.log(
    `${platform}: ${size}, with all ${controls.length} control texts and none of ${counts.join(', ')} texts.`,
  );
}

await supervise(async () => {
  console.log('Exporting the iOS and Android bundles…');
  const unshipped = giveaways();
  for (const [platform, bundle] of await exportPhoneBundles()) checkBundle(platform, bundle, unshipped);
});
