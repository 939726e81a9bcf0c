import { photo, upload } from '@coursemate/server/testing';
import { expect, test } from 'vitest';
import { openCampus } from '../testing/campus';

const { server, phoneOf } = await openCampus();

test('one pass reads photos across restarts, and goes with the images at sign-out', async () => {
  const ada = await server.student();
  const { url } = await upload(ada, await photo());
  const phone = await phoneOf(ada);
  expect(phone.account.media.sourceOf(url)).toBeUndefined();
  await Promise.all([phone.account.media.prepare(), phone.account.media.prepare()]);

  await phone.launch();
  await phone.account.media.prepare();
  const { uri, headers } = phone.account.media.sourceOf(url)!;
  expect((await fetch(uri, { headers })).status).toBe(200);
  expect(phone.wire.count('POST /media/pass')).toBe(1);

  phone.images.add(url);
  await phone.app.session.signOut();
  expect(phone.images.size).toBe(0);
  expect(phone.keyValues.has('mediaPass')).toBe(false);
});

test('Data saver outlasts a sign-out and a restart', async () => {
  const phone = await phoneOf(await server.student());
  await phone.app.setDataSaver(true);
  await phone.app.session.signOut();
  await phone.launch();
  expect(phone.app.dataSaver).toBe(true);
});
