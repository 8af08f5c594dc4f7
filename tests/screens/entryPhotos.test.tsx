import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_PHOTO } from '../../dev/standIns/pickers';
import { KELP_BASS_FORM_URL } from '../support/entryScreen';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

/** Opens the camera in the entry form, and leaves the pick running. */
async function startPick() {
  const phone = await renderApp(KELP_BASS_FORM_URL);
  const { photoPicker } = phone.standIns;
  let resolvePick: (uris: string[]) => void;
  photoPicker.pickPhotos = () => new Promise((resolve) => (resolvePick = resolve));
  await pressControl('Add photo');
  await pressControl('Take a photo');
  return { phone, finishPick: () => resolvePick([photoPicker.createTemporaryPhoto()]) };
}

async function killDuringPick(nextUrl: string) {
  const { phone } = await startPick();
  phone.standIns.photoPicker.pendingPhotos.push(SAMPLE_PHOTO);
  await restartApp(phone, nextUrl);
  await advanceTime(0);
  return phone;
}

test('no more than four can be added', async () => {
  const phone = await renderApp(KELP_BASS_FORM_URL);
  phone.standIns.photoPicker.selection = Array(6).fill(SAMPLE_PHOTO);

  await pressControl('Add photo');
  await pressControl('Choose from library');

  expect(screen.getAllByLabelText(/^View photo/)).toHaveLength(4);
  expect(screen.queryByLabelText('Add photo')).not.toBeOnTheScreen();
});

test('a dialog covers the form and Save waits while a photo is being prepared', async () => {
  await startPick();

  expect(screen.getByText('Adding photo…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save sighting' })).toBeDisabled();
});

test('a cancelled pick frees the form and adds nothing later', async () => {
  const { finishPick } = await startPick();

  await pressControl('Cancel');
  finishPick();
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Save sighting' })).toBeEnabled();
  expect(screen.queryByLabelText('View photo 1')).not.toBeOnTheScreen();
});

test('a refused camera leads to Settings', async () => {
  const { standIns } = await renderApp(KELP_BASS_FORM_URL);
  standIns.photoPicker.isCameraDenied = true;

  await pressControl('Add photo');
  await pressControl('Take a photo');
  await pressControl('Open Settings');

  expect(standIns.system.settingsOpenCount).toBe(1);
});

test('a full disk is explained', async () => {
  const { standIns } = await renderApp(KELP_BASS_FORM_URL);
  standIns.files.isDiskFull = true;

  await pressControl('Add photo');
  await pressControl('Take a photo');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('a pinch zooms the photo in the viewer', async () => {
  await renderApp(KELP_BASS_FORM_URL);
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await pressControl('View photo 1');

  act(() =>
    fireGestureHandler(getByGestureTestId('photo-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]),
  );

  expect(screen.getByTestId('zoomable-photo').props.style.transform).toContainEqual({ scale: 2 });
});

describe('a photo whose pick was cut off by a kill', () => {
  test('joins the form that asked for it', async () => {
    await killDuringPick('/entries/new');

    expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
  });

  test.each(['/posts/new', '/reports/new'])('stays out of %s', async (url) => {
    const phone = await killDuringPick(url);

    expect(screen.getByLabelText('Add photo')).toBeOnTheScreen();
    expect(screen.queryByLabelText('View photo 1')).not.toBeOnTheScreen();
    expect(phone.standIns.photoPicker.pendingPhotos).toHaveLength(1);
  });
});
