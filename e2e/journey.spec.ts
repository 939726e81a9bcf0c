import { PASSWORD, uniqueEmail } from '@coursemate/server/testing';
import { expect, test } from './support/fixtures.ts';

test('two new students verify, connect, post and chat, and it is all there after a restart', async ({
  newPhone,
  server,
}) => {
  async function join(name) {
    const phone = await newPhone();
    const email = uniqueEmail();
    await phone.signUp(email);
    await phone.completeProfile(name);
    await expect(phone.field('School email')).toHaveValue(email);
    await phone.tap('Send code');
    await phone.enterCode(await server.mailbox.nextCode(email));
    await expect(phone.text('Your feed starts with your people')).toBeVisible();
    return { phone, email };
  }
  const [{ phone: ngozi, email }, { phone: tunde }] = await Promise.all([
    join('Ngọzị Ụzọma'),
    join('Túndé Ọ̀ṣúndáre'),
  ]);

  await ngozi.tap('Find your coursemates');
  await ngozi.field('Search by name').fill('osundare');
  await expect(ngozi.role('link')).toHaveCount(1);
  await ngozi.tap('Connect with Túndé Ọ̀ṣúndáre');
  await expect(ngozi.button(/^Requested/)).toBeVisible();
  await ngozi.tap('Back');

  await tunde.tap('Profile, 1 waiting');
  await tunde.tap('See requests');
  await tunde.tap('Accept Ngọzị Ụzọma');
  await expect(tunde.text('No requests waiting')).toBeVisible();
  await tunde.tap('Back');

  await ngozi.post('Who has the COS 201 past questions?');
  await tunde.post('Tutorial moved to Abuja Building, 4 pm.');
  await ngozi.tap('Refresh');
  await tunde.tap('Refresh');
  await expect(ngozi.item('Tutorial moved')).toContainText('Túndé Ọ̀ṣúndáre');
  await expect(tunde.item('Who has the COS 201')).toContainText('Ngọzị Ụzọma');

  await ngozi.tab('Chats').click();
  await ngozi.tap('Start a chat');
  await ngozi.follow('Túndé');
  await ngozi.send('Kedu! Are you coming?');
  await tunde.tap('Chats, 1 unread');
  await tunde.follow('Kedu! Are you coming?');
  await tunde.send('Mo ń bọ̀');
  await expect(ngozi.item('Mo ń bọ̀')).toBeVisible();

  await server.stop();
  await server.start();

  // The open apps find the server again by themselves.
  await tunde.send('Still there?');
  await expect(ngozi.item('Still there?')).toBeVisible({ timeout: 60_000 });

  // A new device has no cache, so what it shows comes from the server's disk.
  const fresh = await newPhone();
  await fresh.signIn({ email, password: PASSWORD });
  const shows = (...texts) =>
    expect
      .poll(() => fresh.itemsFromTop())
      .toEqual(texts.map((text) => expect.stringContaining(text)));
  await shows('Tutorial moved', 'Who has the COS 201');
  await fresh.tab('Chats').click();
  await fresh.follow('Túndé');
  await shows('Kedu!', 'Mo ń bọ̀', 'Still there?');
});
