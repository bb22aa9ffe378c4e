import { selectUser } from '../../src/store/account.js';
import { selectCityContent } from '../../src/store/catalogue.js';
import { findPhoto } from '../../src/store/journal.js';
import { cityChosen } from '../../src/store/preferences.js';
import { selectProfile, selectRecordsStatus } from '../../src/store/records.js';
import { toggleSaved } from '../../src/store/saved.js';
import { selectLaunch } from '../../src/store/session.js';
import { selectProfileWait, selectSyncStatus, syncRetried } from '../../src/store/sync.js';
import { UNREACHABLE } from '../../src/utils/failures.js';
import { change, FIELDS } from '../fixtures/records.js';
import { phoneWorld } from './support/phones.js';

const NO_ROOM = 'This phone couldn’t store that. Free some space and try again.';
const ONE_DAMAGED = '1 record on this phone couldn’t be read. Everything else is intact.';

const world = phoneWorld();
let phone;

beforeEach(async () => {
  phone = await world.newPhone({ user: 'ana' });
  await phone.run(cityChosen('harbourton'));
  await phone.edit(change('profile', 'me'), change('expenses', 'soup'));
  await phone.writeEntryWithNewPhoto('evening', 'sunset');
  await phone.foreground();
});

describe('a full disk', () => {
  test('refuses an edit in words, shows nothing that it has not stored, and keeps the draft', async () => {
    await phone.edit(change('drafts', 'late', { text: 'Half a thought' }));
    phone.disk.full = true;
    await expect(phone.writeEntry('late')).rejects.toThrow('storage/write');
    await phone.run(toggleSaved(phone.select(selectCityContent).places[0]));
    expect(phone.toasts).toEqual([NO_ROOM]);
    expect(['journal', 'saved', 'drafts'].map(phone.idsOf)).toEqual([['evening'], [], ['late']]);

    phone.disk.full = false;
    await phone.writeEntry('late');
    expect([world.idsOf('ana', 'journal'), phone.idsOf('drafts')]).toEqual([['evening', 'late'], []]);
  });

  test('skips nothing that a sync could not store', async () => {
    await (await world.newPhone({ user: 'ana' })).edit(change('expenses', 'tram'));
    phone.disk.full = true;
    await phone.run(syncRetried());
    expect([phone.toasts, phone.idsOf('expenses')]).toEqual([[NO_ROOM], ['soup']]);
    phone.disk.full = false;
    await phone.run(syncRetried());
    expect(phone.idsOf('expenses')).toEqual(['soup', 'tram']);
  });

  test('with a damaged row still opens the rest, and mends it once there is room', async () => {
    phone.disk.damage('users/ana/journal/evening');
    phone.disk.full = true;
    await phone.launch();
    expect([phone.select(selectRecordsStatus), phone.idsOf('expenses')]).toEqual(['ready', ['soup']]);
    phone.disk.full = false;
    await phone.foreground();
    expect([phone.idsOf('journal'), world.idsOf('ana', 'photos')]).toEqual([['evening'], ['sunset']]);
  });
});

test('storage that cannot be read is a failed launch, never an empty app', async () => {
  const before = phone.disk.text();
  phone.disk.unreadable = true;
  await phone.launch();
  expect([phone.select(selectLaunch), phone.disk.text(), phone.fileIds()]).toEqual([
    'failed',
    before,
    ['sunset'],
  ]);
});

describe('one damaged row', () => {
  test('an entry is reported once, and comes back from the server with its photo', async () => {
    phone.disk.damage('users/ana/journal/evening');
    phone.online = false;
    await phone.launch();
    expect([phone.toasts, phone.idsOf('expenses')]).toEqual([[ONE_DAMAGED], ['soup']]);
    await phone.launch();
    await phone.setOnline(true);
    expect([phone.toasts, phone.record('journal', 'evening').photoId]).toEqual([[], 'sunset']);
    expect([phone.fileIds(), world.idsOf('ana', 'photos')]).toEqual([['sunset'], ['sunset']]);
  });

  test('an entry that never synced keeps what is left of its text, and its photo’s file', async () => {
    await phone.setOnline(false);
    await phone.writeEntryWithNewPhoto('offline', 'only-copy');
    phone.disk.damage('users/ana/journal/offline');
    phone.online = true;
    await phone.launch();
    expect([phone.idsOf('journal'), phone.fileIds()]).toEqual([['evening'], ['only-copy', 'sunset']]);
    expect(phone.disk.rows.get('onefarer/users/ana/damaged/journal/offline')).toContain(FIELDS.journal.text);
  });

  test('a photo’s row is rebuilt, so that the photo is still uploaded', async () => {
    await phone.setOnline(false);
    await phone.writeEntryWithNewPhoto('offline', 'only-copy');
    for (const id of ['only-copy', 'sunset']) phone.disk.damage(`users/ana/photos/${id}`);
    phone.online = true;
    await phone.launch();
    expect(world.idsOf('ana', 'photos')).toEqual(['only-copy', 'sunset']);
    expect([phone.select(selectSyncStatus), phone.toasts]).toEqual(['Up to date', []]);
  });

  test('an account’s profile is waited for, so that a new quiz cannot replace it', async () => {
    phone.disk.damage('users/ana/profile/me');
    phone.online = false;
    await phone.launch();
    expect([phone.toasts, phone.select(selectProfileWait)]).toEqual([[ONE_DAMAGED], { error: UNREACHABLE }]);
    await phone.setOnline(true);
    expect(phone.select(selectProfile)).toMatchObject(FIELDS.profile);
  });

  test('a guest’s profile costs only the quiz', async () => {
    phone = await world.newPhone();
    await phone.edit(change('profile', 'me'), change('expenses', 'soup'));
    phone.disk.damage('users/guest/profile/me');
    await phone.launch();
    expect([phone.toasts, phone.idsOf('profile'), phone.idsOf('expenses')]).toEqual([
      [ONE_DAMAGED],
      [],
      ['soup'],
    ]);
  });

  test.each([
    ['by itself', () => {}],
    ['at the next sign-in, if the session has ended too', () => (phone.session = null)],
  ])('the account comes back %s, with its unsynced photos', async (_, endSession) => {
    await phone.setOnline(false);
    await phone.writeEntryWithNewPhoto('offline', 'only-copy');
    await phone.photoFiles.write('in-draft', 'data');
    await phone.edit(change('drafts', 'unfinished', { photoId: 'in-draft' }));
    phone.disk.damage('account');
    endSession();
    phone.online = true;
    await phone.launch();
    if (!phone.session) await phone.signIn('ana');

    expect([phone.select(selectUser).uid, phone.fileIds()]).toEqual([
      'ana',
      ['in-draft', 'only-copy', 'sunset'],
    ]);
    const other = await world.newPhone({ user: 'ana' });
    expect(await other.run(findPhoto(other.record('journal', 'offline').photoId))).toBe(
      'photo:data of only-copy',
    );
  });

  test.each(['catalogue/index', 'catalogue/cities/harbourton'])('%s is fetched again', async (key) => {
    phone.disk.damage(key);
    await phone.launch();
    expect(JSON.parse(phone.disk.rows.get(`onefarer/${key}`)).format).toBe(1);
    expect(phone.select(selectCityContent).places).toHaveLength(1);
  });
});
