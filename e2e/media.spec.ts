import { photo, upload } from '@coursemate/server/testing';
import { expect, share, test } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { picturesIn, sharePhotos, shareVideo, untilTrending, watchFiles } from './support/posts.ts';
import { reloadOnceSaved } from './support/saving.ts';

const FIRST = 'Photo 1 of 3: The main gate';

test('a feed fetches only the previews on screen, and the viewer swipes, zooms and closes', async ({
  phone,
  friends: { ada, musa },
}) => {
  await sharePhotos(musa, 'Last week', ['The stadium']);
  for (const text of ['One', 'Two', 'Three']) await share(musa, text);
  const { media } = await sharePhotos(musa, 'Matric day', ['The main gate', 'The hall', 'Lunch']);
  const files = watchFiles(phone.page);
  await phone.signIn(ada);
  await expect.poll(() => picturesIn(phone.button(FIRST))).toBe(1);
  expect(files).toEqual(['/media/pass', media[0]?.previewUrl]);
  await inspect(phone.page, 'carousel');

  await phone.button('Next photo').press('Enter');
  await expect(phone.text('2/3')).toBeVisible();
  await phone.tap('Photo 2 of 3: The hall');
  const shown = phone.role('img', /^Photo/);
  await expect.poll(() => picturesIn(shown)).toBe(2);
  await inspect(phone.page, 'viewer');

  const { mouse, keyboard } = phone.page;
  await mouse.move(280, 250);
  await mouse.down();
  await mouse.move(80, 250, { steps: 4 });
  await mouse.up();
  await expect(shown).toHaveAccessibleName('Photo 3 of 3: Lunch');
  await keyboard.press('ArrowLeft');
  await expect(shown).toHaveAccessibleName('Photo 2 of 3: The hall');

  const touch = await phone.page.context().newCDPSession(phone.page);
  const fingers = (gap: number) => [-gap, gap].map((dx, id) => ({ id, x: 180 + dx, y: 370 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (const gap of [30, 50, 70, 90]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  const width = async () => (await shown.locator('img').last().boundingBox())?.width;
  await expect.poll(width).toBeGreaterThan(500);
  await phone.tap('Zoom out');
  await expect.poll(width).toBe(360);
  await phone.page.goBack();
  await expect(phone.item('Matric day')).toBeVisible();
});

test('a video waits for a tap, plays, and stops when it is left or scrolled away', async ({
  phone,
  friends: { ada, musa },
}) => {
  for (let number = 1; number <= 8; number++) await share(musa, `Note ${number}.`);
  const { media } = await shareVideo(musa, 'Our robot');
  const files = watchFiles(phone.page);
  await phone.signIn(ada);
  const poster = phone.button(/^Play video, 0:20 · \d+ KB/);
  await expect(poster).toBeVisible();
  await inspect(phone.page, 'video');
  expect(files).not.toContain(media[0]?.url);

  const video = phone.page.locator('video');
  async function play() {
    await poster.click();
    await expect
      .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
      .toBeGreaterThan(0.2);
  }
  await play();
  await phone.tab('Chats').click();
  await expect(video).toHaveCount(0);
  await phone.tab('Feed').click();
  await play();
  await phone.scrollTo('Note 1.');
  await expect(video).toHaveCount(0);
});

test('Data saver fetches nothing until a tap, and shows the cost first', async ({
  phone,
  friends: { ada, musa },
}) => {
  const face = await upload(musa, await photo(), { purpose: 'avatar' });
  await musa.api.updateMe({ body: { photoId: face.id } });
  const { media } = await sharePhotos(musa, 'Matric day', ['The main gate']);
  await shareVideo(musa, 'Our robot');
  await phone.signIn(ada, 'settings');
  await phone.role('switch', /^Data saver/).click();
  await expect(phone.role('switch', /^Data saver/)).toBeChecked();
  await inspect(phone.page, 'settings-data-saver');

  const files = watchFiles(phone.page);
  await phone.open();
  const held = phone.button(/^Load photo · \d+ KB/);
  await expect(held).toBeVisible();
  await inspect(phone.page, 'data-saver');
  expect(files).toEqual([]);

  await held.click();
  await phone.tap('Photo: The main gate');
  await expect.poll(() => picturesIn(phone.role('img', /^Photo/))).toBe(1);
  expect(new Set(files.filter((path) => path !== '/media/pass'))).toEqual(
    new Set([media[0]?.previewUrl]),
  );
  await phone.tap(/^Load full size · \d+ KB/);
  await expect.poll(() => picturesIn(phone.role('img', /^Photo/))).toBe(2);
  await phone.tap('Close');

  await phone.follow('Musa Bello');
  await phone.tap('Load profile photo');
  await expect.poll(() => picturesIn(phone.item('Our robot'))).toBe(1);
});

test('offline after a reload, both feeds, an opened post, its comments and its photo are there', async ({
  newPhone,
  friends: { ada, musa },
}) => {
  const phone = await newPhone({ serviceWorkers: 'allow' });
  const { id } = await sharePhotos(musa, 'Convocation', ['The gowns']);
  await musa.api.addComment({ params: { id }, body: { text: 'Congratulations!' } });
  await untilTrending(ada, id);
  await phone.signIn(ada);
  await phone.role('tab', 'Trending').click();
  await expect(phone.role('article').first()).toBeVisible();
  await phone.role('tab', 'Network').click();
  await phone.follow('Convocation');
  await expect(phone.item('Congratulations!')).toBeVisible();
  await expect.poll(() => picturesIn(phone.item('Convocation'))).toBe(1);
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);

  await phone.page.context().setOffline(true);
  await reloadOnceSaved(phone.page);
  await expect(phone.text(/^Offline/)).toBeVisible();
  await expect(phone.item('Congratulations!')).toBeVisible();
  await expect.poll(() => picturesIn(phone.item('Convocation'))).toBe(1);
  await inspect(phone.page, 'post-offline');
  await phone.tap('Back');
  await expect(phone.item('Convocation')).toBeVisible();
  await phone.role('tab', 'Trending').click();
  await expect(phone.role('article').first()).toBeVisible();
});
