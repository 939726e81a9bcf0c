import { expect, share, test } from './support/fixtures.ts';

test('a request can be withdrawn, and one received can be declined', async ({ phone, campus }) => {
  const me = await campus.student();
  const other = await campus.student({ displayName: 'Efosa Omoregie' });
  await phone.signIn(me, `students/${other.id}`);
  await phone.tap('Connect with Efosa Omoregie');
  await phone.tap(/^Requested/);
  await phone.tap('Withdraw');
  await expect(phone.button('Connect with Efosa Omoregie')).toBeVisible();

  await other.api.requestConnection({ body: { userId: me.id } });
  await phone.tap('Decline Efosa Omoregie');
  await expect(phone.button('Connect with Efosa Omoregie')).toBeVisible();
  expect((await me.api.listConnections({ query: { relation: 'received' } })).items).toEqual([]);
});

test('disconnecting asks first, then hides Network posts and leaves the chat read-only', async ({
  phone,
  friends: { ada, musa, chatId },
}) => {
  await share(musa, 'For my people only');
  await phone.signIn(ada, `chats/${chatId}`);
  await phone.follow('Musa Bello');
  await phone.tap('Disconnect');
  await phone.tap('Cancel');
  await expect(phone.item('For my people only')).toBeVisible();

  await phone.tap('Disconnect');
  await phone.role('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(phone.text('No posts yet')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('You are no longer connected')).toBeVisible();
  await expect(phone.field('Message')).toBeHidden();
});

test('an edited profile shows everywhere, and unsaved changes are not lost without a question', async ({
  phone,
  campus,
}) => {
  const me = await campus.student();
  await share(me, 'My first post');
  await phone.signIn(me);
  await phone.tab('Profile').click();
  await phone.tap('Edit profile');
  await expect(phone.text('so it cannot be changed')).toBeVisible();
  await phone.field('Your name').fill('Amaka Eze-Nwankwo');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap(/^Interests: /);
  await phone.tick('Afrobeats');
  await phone.tap('Done');
  await phone.tap('Save');

  await expect(phone.heading('Amaka Eze-Nwankwo')).toBeVisible();
  await expect(phone.text('Afrobeats')).toBeVisible();
  await phone.tab('Feed').click();
  await expect(phone.item('My first post')).toContainText('Amaka Eze-Nwankwo');
});
