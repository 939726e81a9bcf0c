import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { student, type Student } from '../testing/native/backstage';
import {
  fill,
  launch,
  see,
  seeControl,
  seeNo,
  setAirplaneMode,
  tap,
} from '../testing/native/device';

jest.mock('expo-image-picker', () => ({
  UIImagePickerControllerQualityType: {},
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
const picker = jest.mocked(ImagePicker);

const GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

function allow(granted: boolean) {
  const answer = { granted } as ImagePicker.PermissionResponse;
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(answer);
  picker.requestCameraPermissionsAsync.mockResolvedValue(answer);
}

async function chosen(details: Partial<ImagePicker.ImagePickerAsset> = {}) {
  const file = new File(Paths.cache, 'chosen.gif');
  file.create({ overwrite: true });
  await file.write(new Uint8Array(GIF));
  const asset = { uri: file.uri, width: 1, height: 1, mimeType: 'image/gif', ...details };
  return { canceled: false as const, assets: [asset] };
}

async function compose() {
  const ada = await student();
  await launch({ as: ada });
  await tap('Create');
  return ada;
}

async function post({ api }: Student) {
  await tap('Post');
  await seeNo('New post');
  return (await api.getNetworkFeed()).items[0];
}

beforeEach(() => allow(true));

test('acceptance 12: with the gallery denied, adding media explains and links to settings', async () => {
  allow(false);
  await compose();
  await tap('Add from gallery');
  await see(/is not allowed to open your photos/);
  await tap('Open settings');
  expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1);
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  await tap('Take a photo');
  await see(/is not allowed to use your camera/);
});

test('a photo picked offline outlasts a restart, goes up by itself and is posted', async () => {
  const ada = await compose();
  await setAirplaneMode(true);
  picker.launchImageLibraryAsync.mockResolvedValue(await chosen());
  await tap('Add from gallery');
  await see('Paused at 0%');
  await tap('Add description to photo 1');
  await fill('Description of photo 1', 'One dot');

  await launch();
  await tap('Create');
  await seeControl('Post', { disabled: true });
  await setAirplaneMode(false);
  expect(await post(ada)).toMatchObject({ media: [{ width: 1, alt: 'One dot' }] });
});

test('a photo is recovered if the app was closed behind the camera', async () => {
  await compose();
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await tap('Take a photo');
  picker.getPendingResultAsync.mockResolvedValue(await chosen());
  await launch();
  await tap('Create');
  await see(/^Uploaded/);
});

test('a long video is refused on the phone', async () => {
  await compose();
  picker.launchCameraAsync.mockResolvedValue(await chosen({ type: 'video', duration: 75_000 }));
  await tap('Record a video');
  await see('That video is 75 seconds long. The most is 60 seconds.');
});

test('a poll says what is missing, outlasts a restart and is posted', async () => {
  const ada = await compose();
  await tap('Poll', 'tab');
  await fill('Your question', 'Which day?');
  await fill('Option 1', 'Monday');
  await tap('Post');
  await see('An option cannot be empty.');
  await fill('Option 2', 'Friday');

  await launch();
  await tap('Create');
  expect(await post(ada)).toMatchObject({
    text: 'Which day?',
    poll: { options: [{ label: 'Monday' }, { label: 'Friday' }] },
  });
});

test('removing the ticked option of a quiz asks for the answer again', async () => {
  const ada = await compose();
  await tap('Quiz', 'tab');
  await fill('Question 1', 'Which is cobalt?');
  await tap('Add an option');
  for (const [index, text] of ['Cb', 'CO', 'Co'].entries()) await fill(`Option ${index + 1}`, text);
  await tap('Option 1 is correct', 'radio');
  await tap('Remove option 1');
  await tap('Post');
  await see('Mark the correct answer.');
  await tap('Option 2 is correct', 'radio');
  expect(await post(ada)).toMatchObject({ quiz: { questions: [{ options: ['CO', 'Co'] }] } });
});

test('a draft is discarded only after a question', async () => {
  await compose();
  await fill('Your post', 'Half a thought');
  await tap('Discard draft');
  await tap('Discard');
  await seeNo('New post');
  await tap('Create');
  await waitFor(() => expect(screen.getByLabelText('Your post')).toHaveDisplayValue(''));
});
