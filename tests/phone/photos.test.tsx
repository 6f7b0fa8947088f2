import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { WORDING } from '@/constants/wording';
import { riverCounty } from '@/dev/sample/river-county';
import { readStaged } from '@/services/media/staging';
import { memoryDevice } from '@/tests/support/memory-device';
import { become } from './support/app-state';
import { openApp } from './support/open-app';

const CAMP = 'encampment/east-ramp';
const PATIENCE = { timeout: 20_000 };
const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false }, PATIENCE);
  await act(async () => fireEvent.press(control));
};
const temporaryFiles = () => Paths.cache.list().map(({ name }) => name);
const queued = ({ outbox }) => outbox.all().filter(({ kind }) => kind === 'photos');
const untilQueued = (workspace, count) => waitFor(() => expect(queued(workspace)).toHaveLength(count), PATIENCE);

function chosen(...sizes) {
  const assets = sizes.map(([width, height], index) => {
    const file = new File(Paths.cache, `picked-${index}.jpg`);
    file.write(JSON.stringify({ width, height }));
    return { uri: file.uri, width: 0, height: 0 };
  });
  return { canceled: false, assets };
}

/** Android ends the app behind the camera, and has the photo ready for the next launch. */
async function endWhileCameraIsOpen(workspace) {
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(noop));
  await press('Take a photo');
  screen.unmount();
  await workspace.close();
  picker.getPendingResultAsync.mockResolvedValueOnce(chosen([4032, 3024]));
}

beforeEach(() => jest.clearAllMocks());

test('library photos are resized, never enlarged, limited to 20, and leave no temporary copy', async () => {
  const { workspace } = await openApp({ at: CAMP });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(chosen([3024, 4032], ...range(20).map(() => [640, 480])));
  await press('Add photos');
  expect(screen.getByText('Keep faces, papers and number plates out of the picture.')).toBeOnTheScreen();
  await press('Choose from library');
  expect(await screen.findByText('1 photo was over the limit and not added.', {}, PATIENCE)).toBeOnTheScreen();

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 20 }));
  const sizeOf = async ({ recordId }) =>
    JSON.parse(new TextDecoder().decode(await readStaged(workspace, recordId, 'whole')));
  expect(await Promise.all(queued(workspace).map(sizeOf))).toEqual([
    { width: 1536, height: 2048 },
    ...range(19).map(() => ({ width: 640, height: 480 })),
  ]);
  expect(temporaryFiles()).toEqual([]);
});

test('a refused camera or library explains itself and links to settings', async () => {
  await openApp({ at: CAMP });
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  picker.launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' });
  await press('Add photos');
  await press('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Choose from library');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['Retry', () => press('Retry')],
  ['a return to the app', () => become('active')],
])('on a full phone the camera’s photo is kept until %s can save it', async (_, tryAgain) => {
  const device = memoryDevice();
  const { workspace } = await openApp({ at: CAMP, device });
  picker.launchCameraAsync.mockResolvedValueOnce(chosen([4032, 3024]));
  device.full = true;
  await press('Add photos');
  await press('Take a photo');
  expect(await screen.findByText(WORDING.storageFull, {}, PATIENCE)).toBeOnTheScreen();
  expect(temporaryFiles()).toEqual(['picked-0.jpg']);

  device.full = false;
  await tryAgain();
  await untilQueued(workspace, 1);
  expect(temporaryFiles()).toEqual([]);
});

test('when the app is ended behind the camera, the photo reaches its camp on relaunch', async () => {
  const device = memoryDevice();
  const first = await openApp({ at: CAMP, device });
  await press('Add photos');
  await endWhileCameraIsOpen(first.workspace);

  const { workspace } = await openApp({ at: 'activities', device });
  expect(await screen.findByText('1 photo recovered.', {}, PATIENCE)).toBeOnTheScreen();
  expect(workspace.store.encampments.get('east-ramp').mediaKeys).toEqual([queued(workspace)[0].recordId]);
});

test('a form gets its photo and its text back after the same, and its preview warns of a name', async () => {
  const device = memoryDevice();
  const region = riverCounty(Date.now());
  region.put('providers', 'fire', { name: 'Fire Marshal', contactChannel: 'mailto:duty@fire.test' });
  const first = await openApp({ at: 'hazard-form?encampmentId=east-ramp', device, region });
  await press('Fire risk', 'radio');
  await press('Fire Marshal', 'checkbox');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Description'), 'Propane in Rosa’s tent'));
  await press('Add photo');
  await endWhileCameraIsOpen(first.workspace);

  const { workspace } = await openApp({ at: CAMP, device, region });
  await screen.findByText(/Finish the form/, {}, PATIENCE);
  await press('Report hazard');
  await screen.findByLabelText('Remove photo 1', {}, PATIENCE);
  expect(screen.getByText('Your unsaved draft is back')).toBeOnTheScreen();
  await press('Preview report');
  expect(screen.getByText('Your description names Rosa')).toBeOnTheScreen();
  await press('Send');
  const [photo, report] = workspace.outbox.all();
  expect(photo.fields).toMatchObject({ parentKind: 'hazardReports', parentId: report.recordId });
  expect(report.fields).toMatchObject({ type: 'Fire risk', providerIds: ['fire'], photoKey: photo.recordId });
});

test('a recovered photo joins its incident’s draft, whichever type is tapped on the way back', async () => {
  const device = memoryDevice();
  const first = await openApp({ at: 'incident-form?typeId=fire', device });
  await press('Add photos');
  await endWhileCameraIsOpen(first.workspace);

  await openApp({ at: 'incident-form?typeId=overdose', device });
  expect(await screen.findByLabelText('Remove photo 1', {}, PATIENCE)).toBeOnTheScreen();
});

test('the camera is not offered for a portrait until the client has agreed', async () => {
  const { workspace } = await openApp({ at: 'client-detail/rosa' });
  picker.launchCameraAsync.mockResolvedValueOnce(chosen([4032, 3024]));
  await press('Add photos');
  expect(screen.queryByText('Take a photo')).toBeNull();
  await press('Yes, they agreed');
  await press('Take a photo');
  await untilQueued(workspace, 1);
  expect(workspace.store.clients.get('rosa').photoKeys).toHaveLength(1);
});
