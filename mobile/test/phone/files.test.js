import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Provider } from 'react-redux';
import { Response as PhoneResponse } from 'whatwg-fetch';

import { apiFor } from '@/api/client';
import { downloadFile, dropKeptFile, keepFile, uploadFile } from '@/api/files';
import { heldAccessToken } from '@/api/tokens';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { setLanguage } from '@/i18n';
import { compressPhoto } from '@/platform/files/compress';
import { pickDocuments, pickPhotos, takePhoto } from '@/platform/files/pickers';
import { forgetDownloads, saveDownload } from '@/platform/files/transfer';
import { PdfViewer } from '@/platform/pdf/PdfViewer';
import { SignaturePad } from '@/platform/SignaturePad';
import { store } from '@/redux/store';

import { renderApp, serverUrl, world } from '../support/app';
import { deviceFile, PhoneFormData } from '../support/media';

jest.mock('whatwg-fetch', () => jest.requireActual('whatwg-fetch'));
jest.unmock('react-native-signature-canvas');

Object.assign(globalThis, { FormData: PhoneFormData, Response: PhoneResponse });

afterEach(() => setLanguage('en'));

test('a picker gives whole files, nothing when it is cancelled, and the code of a failure', async () => {
  const uri = deviceFile(Buffer.from('12345'));
  launchCamera.mockResolvedValueOnce({ assets: [{ uri, fileSize: 5 }] });
  expect(await takePhoto()).toEqual([{ uri, name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 5 }]);
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_unavailable' });

  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  expect(await pickPhotos(3)).toEqual([]);
  // `includeExtra` or `saveToPhotos` would make it ask for the whole library.
  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocuments(1)).toEqual([]);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'rota' }] });
  expect(await pickDocuments(1)).toEqual([
    { uri, name: 'rota', mime: 'application/octet-stream', sizeBytes: 5 },
  ]);
});

test('a HEIC photo becomes a smaller JPEG', async () => {
  const photo = await compressPhoto({ uri: deviceFile(), name: 'IMG_1.HEIC', mime: 'image/heic' });
  expect(photo).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', width: 2560, height: 1920 });
});

test("a kept file outlives the picker's copy, and is uploaded under its own name", async () => {
  const { admin } = await world.addOrganization();
  await renderApp(admin);
  const uri = deviceFile(Buffer.from('Monday'));
  const kept = await keepFile({ uri, name: 'Dienstplan März.txt', mime: 'text/plain' });
  new File(uri).delete();

  const { url, name } = await uploadFile(apiFor(admin.orgId), kept);
  expect([name, String(await admin.get(url))]).toEqual(['Dienstplan März.txt', 'Monday']);
  await dropKeptFile(kept);
  await expect(uploadFile(apiFor(admin.orgId), kept)).rejects.toMatchObject({ code: 'FILE_GONE' });
});

test('a download is shared under a name that Android can address, and forgotten afterwards', async () => {
  await saveDownload({ name: '../Plan [2]|neu #1.txt', bytes: new TextEncoder().encode('Monday') });
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/downloads\/[\w%.]+$/);
  expect(await new File(uri).text()).toBe('Monday');
  await forgetDownloads();
  expect(new File(uri).exists).toBe(false);
});

test('the reason for a refused download keeps its letters', async () => {
  const { admin } = await world.addOrganization();
  await admin.patch('/me', { language: 'ar' });
  await renderApp(admin);
  const path = `/files/${admin.id}`;
  const { message } = await apiFor(admin.orgId)
    .get(path)
    .catch((error) => error);
  expect(message).toMatch(/\p{Script=Arabic}/u);
  await expect(downloadFile(apiFor(admin.orgId), { path, name: 'x' })).rejects.toMatchObject({ message });
});

test("a picture is fetched with credentials from the app's own server alone", async () => {
  const { admin } = await world.addOrganization();
  await renderApp(admin);
  render(
    <Provider store={store}>
      <AuthorizedImage testID="ours" url="/api/v1/files/1" />
      <AuthorizedImage testID="foreign" url="https://elsewhere.example/api/v1/files/1" />
    </Provider>,
  );
  const sourceOf = (id) => screen.getByTestId(id).props.source[0];
  expect(sourceOf('ours')).toMatchObject({
    uri: `${serverUrl}/api/v1/files/1`,
    headers: { Authorization: `Bearer ${heldAccessToken()}`, 'X-Org-Id': admin.orgId },
  });
  expect(sourceOf('foreign').headers).toBeUndefined();
});

test("the PDF viewer reads the device's copy, needs no credentials, and reports a damaged file", () => {
  const [uri, onError] = [deviceFile(), jest.fn()];
  render(<PdfViewer uri={uri} label="Guide" scale={1} onError={onError} />);
  const viewer = screen.getByLabelText('Guide');
  expect([viewer.props.source, viewer.props.trustAllCerts]).toEqual([{ uri }, false]);
  fireEvent(viewer, 'error', new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalled();
});

test('the signature pad gives a file for what its page sends, and fails if the page has lost the strokes', async () => {
  const [pad, onDraw] = [createRef(), jest.fn()];
  const createNodeMock = () => ({ injectJavaScript() {} });
  render(<SignaturePad ref={pad} label="Sign here" onDraw={onDraw} />, { createNodeMock });
  const post = (data) =>
    act(() => screen.getByLabelText('Sign here').props.onMessage({ nativeEvent: { data } }));

  post('END');
  await waitFor(() => expect(onDraw).toHaveBeenCalled());
  const signed = pad.current.read('signature.png');
  post(`data:image/png;base64,${btoa('strokes')}`);
  expect(await signed).toMatchObject({ name: 'signature.png', mime: 'image/png', sizeBytes: 7 });

  const lost = pad.current.read('signature.png');
  post('EMPTY');
  await expect(lost).rejects.toThrow('empty');
});
