import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { uuid } from '../platform/uuid';
import { friends } from '../testing/native/backstage';
import { fill, launch, see, seeNo, tap } from '../testing/native/device';

/** Ada, in the chat of Bọ́lá's group. */
async function inGroupChat() {
  const { ada, bola } = await friends();
  const { id, conversationId = '' } = await bola.api.createGroup({
    body: { name: 'Data Structures', courseCode: 'COS 201', visibility: 'open' },
  });
  await ada.api.joinGroup({ params: { id } });
  await bola.api.acceptAllMembers({ params: { id } });
  const params = { id: conversationId };
  await bola.api.sendMessage({ params, body: { clientId: uuid(), text: 'Test on Friday' } });
  await launch({ as: ada });
  await tap('Chats, 1 unread');
  await tap(/Bọ́lá: Test on Friday/, 'link');
  return { ada, bola, id, params };
}

test('a group chat names its senders, marks what is unread, and goes when I am removed', async () => {
  const { ada, bola, id } = await inGroupChat();
  await see('Bọ́lá Adé');
  await see('Unread messages');
  await bola.api.removeMember({ params: { id, userId: ada.id } });
  await see('You are not in this chat');
  await seeNo('Test on Friday');
});

test('a long press deletes my message, once I confirm', async () => {
  const { bola, params } = await inGroupChat();
  await fill('Message', 'Wrong chat');
  await tap('Send');
  await screen.findByLabelText('Sent');
  await fireEvent(screen.getByLabelText('From you'), 'longPress');
  await tap('Delete for everyone');
  await seeNo('Wrong chat');
  await waitFor(async () =>
    expect((await bola.api.listMessages({ params })).items).toHaveLength(1),
  );
});
