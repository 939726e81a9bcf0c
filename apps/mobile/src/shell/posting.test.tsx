import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { friends, student, type Student } from '../testing/native/backstage';
import {
  fill,
  launch,
  see,
  seeControl,
  seeNo,
  setAirplaneMode,
  tap,
} from '../testing/native/device';

const post = ({ api }: Student, text: string) =>
  api.createPost({ body: { type: 'text', text, audience: 'network' } });

test('a new post goes to the chosen audience and shows in the feed', async () => {
  const ada = await student();
  await launch({ as: ada });
  await tap('Create');
  await seeControl('Post', { disabled: true });
  await fill('Your post', 'Who has CSC 201 past questions?');
  await tap('Public', 'radio');
  await tap('Post');

  await seeNo('New post');
  await see('Who has CSC 201 past questions?');
  expect((await ada.api.getNetworkFeed()).items).toMatchObject([{ audience: 'public' }]);
});

test('pulling the feed brings new posts, and a post opens its own screen', async () => {
  const { ada, bola } = await friends();
  await post(bola, 'The class has moved');
  await launch({ as: ada });
  await see('The class has moved');

  await post(bola, 'Now it is cancelled');
  const [list] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await act(() => list?.props.refreshControl.props.onRefresh());
  await tap('Now it is cancelled', 'link');
  await see(/WAT.* · Network/);
});

test('offline after a restart, the feed and a draft are there and posting waits', async () => {
  const { ada, bola } = await friends();
  await post(bola, 'The class has moved');
  await launch({ as: ada });
  await see('The class has moved');
  await tap('Create');
  await fill('Your post', 'Half a thought');

  await setAirplaneMode(true);
  await launch();
  await see(/^Offline/);
  await see('The class has moved');
  await tap('Create');
  await seeControl('Post', { disabled: true });

  await setAirplaneMode(false);
  await tap('Post');
  await see('Half a thought');
});

test('a link to a post opens it after sign-in', async () => {
  const { ada, bola } = await friends();
  const { id } = await post(bola, 'The class has moved');
  await launch({ link: `coursemate://posts/${id}` });
  await fill('Email', ada.email);
  await fill('Password', ada.password);
  await tap('Sign in');
  await see(/WAT.* · Network/);
  await see('The class has moved');
});
