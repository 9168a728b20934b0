import { createId } from '@forecount/domain';
import {
  buildExpense,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { TestApp } from '@/test/TestApp';
import { TEST_JPEG_BYTES, TestDevice } from '@/test/TestDevice';
import { fillField, pressButton } from '@/test/userActions';

const route = '/expenses';
const edits = [buildStation()];
const expenseWithoutUpload = buildExpense(TODAY, {
  receiptPhotoId: createId(),
});

function listStoredPhotos({ device }: TestApp) {
  return [...device.photoFiles.values()].flatMap((files) => [
    ...files.bytesByPhotoId.values(),
  ]);
}

async function startExpenseWithPhoto() {
  await pressButton('Add expense');
  await fillField('Amount', '120');
  await pressButton('Take photo');
}

async function signIn(app: TestApp, loginName: string) {
  await pressButton(loginName);
  await app.waitUntilIdle();
  await app.navigate(route);
}

async function launchSecondDevice({ server }: TestApp) {
  class SecondApp extends TestApp {
    override readonly device = new TestDevice(server.fetch);
  }
  await screen.unmount();
  await AsyncStorage.clear();
  const secondApp = new SecondApp();
  await secondApp.launch();
  return secondApp;
}

async function openViewer() {
  await pressButton(/Photo attached/);
  await pressButton('View receipt photo');
  return within(screen.getByTestId('photo-viewer'));
}

it('keeps an offline photo through a restart and a sign-out, then opens it on a second device', async () => {
  const app = await renderApp({ route, edits, login: 'clerk' });
  await app.setOnline(false);
  await startExpenseWithPhoto();
  await pressButton('Save');
  await app.waitUntilIdle();

  await app.restart('/settings');
  await pressButton('Sign out');
  await pressButton(/^Sign out/);
  await app.waitUntilIdle();
  expect(app.getPathname()).toBe('/sign-in');
  expect(app.listServerRecords('expense')).toEqual([]);
  await app.setOnline(true);
  await signIn(app, 'Clerk');

  const secondApp = await launchSecondDevice(app);
  await signIn(secondApp, 'Owner');
  expect(listStoredPhotos(secondApp)).toEqual([]);
  const viewer = await openViewer();

  expect(await viewer.findByTestId('zoomed-photo')).toBeOnTheScreen();
  expect(listStoredPhotos(secondApp)).toEqual([TEST_JPEG_BYTES]);
});

it('links to Settings and still saves when the camera is denied', async () => {
  const app = await renderApp({ route, edits });
  const openSettings = jest.spyOn(
    app.device.services.photoPicker,
    'openSettings',
  );
  app.device.photoPickResult = { status: 'denied' };

  await startExpenseWithPhoto();
  expect(
    await screen.findByText('Allow photo access in Settings'),
  ).toBeOnTheScreen();
  await pressButton('Open Settings');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(app.listServerRecords('expense')).toMatchObject([
    { amount: 12000, receiptPhotoId: null },
  ]);
});

it('deletes the photo of a discarded form', async () => {
  const app = await renderApp({ route, edits });
  await startExpenseWithPhoto();
  expect(listStoredPhotos(app)).toHaveLength(1);

  await pressButton('Cancel');
  await pressButton('Discard');
  await app.waitUntilIdle();

  expect(listStoredPhotos(app)).toEqual([]);
});

it('keeps only the saved photo after a retake', async () => {
  const app = await renderApp({ route, edits });
  const jpegBytes = new Uint8Array([0xff, 0xd8, 2]);
  await startExpenseWithPhoto();

  await pressButton('Remove photo');
  app.device.photoPickResult = { status: 'picked', jpegBytes };
  await pressButton('Choose photo');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(listStoredPhotos(app)).toEqual([jpegBytes]);
});

it('says that another device has not sent its photo yet', async () => {
  await renderApp({ route, edits: [...edits, expenseWithoutUpload] });

  const viewer = await openViewer();

  expect(await viewer.findByText('Photo not sent yet')).toBeOnTheScreen();
});

it('says that a photo cannot be downloaded offline', async () => {
  const app = await renderApp({
    route,
    edits: [...edits, expenseWithoutUpload],
  });
  await app.setOnline(false);

  const viewer = await openViewer();

  expect(await viewer.findByText('Not available offline')).toBeOnTheScreen();
});
