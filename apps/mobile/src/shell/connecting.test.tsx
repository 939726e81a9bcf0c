import { expect, test } from '@jest/globals';
import { student } from '../testing/native/backstage';
import { fill, launch, see, seeControl, seeNo, tap } from '../testing/native/device';

test('a student finds another, asks to connect, and sees their posts once accepted', async () => {
  const ada = await student();
  const surname = `Z${ada.id.slice(-8)}`;
  const bola = await student(`Ọ̀ṣun ${surname}`);
  await bola.api.createPost({ body: { type: 'text', text: 'For friends', audience: 'network' } });
  await launch({ as: ada });
  await tap('Find students');
  await fill('Search by name', `osun ${surname}`);
  await tap(new RegExp(surname), 'link');
  await see('No posts yet');
  await tap(/^Connect with/);
  await seeControl(/^Requested/);

  await bola.api.acceptConnection({ params: { userId: ada.id } });
  await seeControl(/^Message/);
  await see('For friends');
  await see('1 connection');
});

test('requests raise a badge, and can be accepted or declined', async () => {
  const [ada, bola, chidi] = await Promise.all([student(), student('Bola'), student('Chidi')]);
  await launch({ as: ada });
  for (const { api } of [bola, chidi]) await api.requestConnection({ body: { userId: ada.id } });
  await tap('Profile, 2 waiting');
  await tap('See requests');
  await tap('Decline Chidi');
  await seeNo('Chidi');
  await tap('Accept Bola');
  await see('No requests waiting');

  await tap('Connected', 'tab');
  await seeControl('Message Bola');
  expect((await ada.api.listConnections()).items).toMatchObject([{ id: bola.id }]);
});

test('an edited profile is saved, and leaving with changes asks first', async () => {
  await launch({ as: await student() });
  await tap('Profile');
  await tap('Edit profile');
  await fill('Bio', 'Course rep');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  await see('Verified student');
  await see('Course rep');
});
