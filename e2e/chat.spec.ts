import { expect, say, test } from './support/fixtures.ts';

test('acceptance 7: a direct message appears for the other student within 2 s, with an unread count of 1', async ({
  newPhone,
  friends: { ada, musa, chatId },
}) => {
  const [sender, reader] = [await newPhone(), await newPhone()];
  await Promise.all([sender.signIn(ada, `chats/${chatId}`), reader.signIn(musa, 'chats')]);
  // A first exchange shows that both links are up, so the two seconds time only the message.
  await sender.send('Hello');
  await reader.follow('Hello');
  await reader.send('Hi');
  await reader.tap('Back');
  await expect(sender.item('Hi')).toBeVisible();
  await expect(reader.button('Chats')).toBeVisible();

  await sender.send('Test starts at 9');
  const row = reader.role('link').filter({ hasText: 'Test starts at 9' });
  await expect(row.getByRole('img', { name: '1 unread' })).toBeVisible({ timeout: 2000 });
  await expect(reader.button('Chats, 1 unread')).toBeVisible();
  await expect(sender.mark('Test starts at 9', 'Sent')).toBeVisible();
});

/** Playwright's offline mode leaves an open socket alone, so this cuts it as a lost signal would. */
async function signalOf(page) {
  const sockets = [];
  let isUp = true;
  await page.routeWebSocket('**/ws', (socket) =>
    isUp ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  return async (up) => {
    isUp = up;
    await page.context().setOffline(!up);
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

test('a message written offline shows as sending, and goes once the network is back', async ({
  phone,
  friends: { ada, musa, chatId },
}) => {
  const setSignal = await signalOf(phone.page);
  await phone.signIn(ada, `chats/${chatId}`);
  await expect(phone.text('No messages yet')).toBeVisible();
  const received = async () => (await musa.api.listMessages({ params: { id: chatId } })).items;

  await setSignal(false);
  await phone.send('No light in the hostel');
  await expect(phone.text(/^Offline\./)).toBeVisible();
  await expect(phone.mark('No light in the hostel', 'Sending')).toBeVisible();
  expect(await received()).toEqual([]);

  await setSignal(true);
  await expect(phone.mark('No light in the hostel', 'Sent')).toBeVisible();
  await expect(phone.text(/^Offline\./)).toBeHidden();
  expect(await received()).toMatchObject([{ text: 'No light in the hostel' }]);
});

test('a refused message keeps its text, and can be sent again', async ({
  phone,
  campus,
  friends: { ada, musa, chatId },
}) => {
  const setSignal = await signalOf(phone.page);
  await phone.signIn(ada, `chats/${chatId}`);
  await expect(phone.text('No messages yet')).toBeVisible();
  await setSignal(false);
  await phone.send('Are we still meeting?');
  await musa.api.removeConnection({ params: { userId: ada.id } });
  await setSignal(true);
  await expect(phone.mark('Are we still meeting?', 'Not sent')).toBeVisible();

  await campus.connect(musa, ada);
  await phone.tap('Send again');
  await expect(phone.mark('Are we still meeting?', 'Sent')).toBeVisible();
});

test('a chat opens at its newest message, follows arrivals and pages back to its first', async ({
  phone,
  friends: { ada, musa, chatId },
}) => {
  for (let number = 1; number <= 120; number++)
    await say(number % 3 ? musa : ada, chatId, `Message ${number}.`);
  await phone.signIn(ada, `chats/${chatId}`);
  await expect(phone.item('Message 120.')).toBeInViewport();
  const longLink = `https://example.com/${'a'.repeat(120)}`;
  await say(musa, chatId, longLink);
  await expect(phone.text(longLink)).toBeInViewport({ ratio: 1 });

  await phone.scrollTo('Message 1.', 'up');
  await expect(phone.heading(/^(Today|Yesterday)$/).first()).toBeVisible();
  await phone.send('Back to the present');
  await expect(phone.item('Back to the present')).toBeInViewport();
});

test('a message stays unread while another screen covers its chat', async ({
  phone,
  friends: { ada, musa, chatId },
}) => {
  const unread = async () =>
    (await ada.api.getConversation({ params: { id: chatId } })).unreadCount;
  // The rail's badge shows when the app has heard of the message.
  await phone.page.setViewportSize({ width: 1000, height: 740 });
  await phone.signIn(ada, `chats/${chatId}`);
  await phone.follow('Musa Bello');
  await expect(phone.text('Verified student')).toBeVisible();
  await say(musa, chatId, 'Where are you?');
  await expect(phone.button('Chats, 1 unread')).toBeVisible();
  expect(await unread()).toBe(1);

  await phone.tap('Back');
  await expect(phone.item('Where are you?')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('Enter sends at a desk, and starts a new line on a phone', async ({
  phone,
  newPhone,
  friends: { ada, musa, chatId },
}) => {
  const desk = await newPhone({
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  await Promise.all([desk.signIn(ada, `chats/${chatId}`), phone.signIn(musa, `chats/${chatId}`)]);

  await desk.field('Message').pressSequentially('One');
  await desk.field('Message').press('Shift+Enter');
  await desk.field('Message').pressSequentially('Two\n');
  await expect(phone.item(/One\nTwo/)).toBeVisible();
  await expect(desk.field('Message')).toHaveValue('');

  await phone.field('Message').pressSequentially('Three\nFour');
  await expect(phone.field('Message')).toHaveValue('Three\nFour');
});
