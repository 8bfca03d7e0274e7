import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { launchCamera } from 'react-native-image-picker';

import * as TextModule from '@/components/Text';

import { fill, goTo, press, renderApp, restartApp, setOnline, world } from './support/app';
import { deviceFile, PhoneFormData } from './support/media';

globalThis.FormData = PhoneFormData;

let org;
let manager;
beforeAll(async () => {
  org = await world.addOrganization();
  manager = await org.addPerson('Morgan Ellis', { role: 'manager' });
});

const publish = (fields) =>
  manager.post('/forms', { title: 'Check', fields, status: 'published', audience: { allOrg: true } });
const answersTo = async ({ id }) =>
  (await manager.get(`/forms/${id}/responses`)).items.map((one) => one.answers);
const keptFilesOf = ({ id }) => new Directory(Paths.document, 'kept-files', id).list();

test('typing in a form of 100 fields draws only that field', async () => {
  const fields = Array.from({ length: 99 }, (_, n) => ({
    type: 'shortText',
    label: `Question ${n}`,
    required: true,
  }));
  const form = await publish([
    { id: 'more', type: 'yesNo', label: 'More?' },
    ...fields.map((field, n) => (n === 98 ? { ...field, showIf: { fieldId: 'more', equals: true } } : field)),
  ]);
  const text = jest.spyOn(TextModule, 'Text');
  await renderApp(await org.addPerson('Mia'), 'FormFill', { id: form.id });
  // The end of a long form is drawn after its top.
  await screen.findByLabelText('Question 97');
  const input = screen.getByLabelText('Question 7');
  const questionsDrawnBy = async (typed) => {
    text.mockClear();
    await act(async () => fireEvent.changeText(input, typed));
    return [...new Set(text.mock.calls.map(([{ children }]) => children))].filter((label) =>
      /^Question/.test(label),
    );
  };
  expect(await questionsDrawnBy('a')).toEqual(['Question 7 *']);

  // Also once problems are shown, when each key checks the whole form again.
  await act(async () => fireEvent.press(screen.getByText('Submit')));
  expect(screen.getAllByText('This is required.')).toHaveLength(97);
  expect(await questionsDrawnBy('')).toEqual(['Question 7 *']);
  text.mockRestore();
});

test('a HEIC photo, a signature and a decimal comma outlast a restart offline, and arrive once', async () => {
  const form = await publish([
    { id: 'cold', type: 'number', label: 'Grad', required: true },
    { id: 'photo', type: 'photo', label: 'Anzeige', required: true },
    { id: 'signed', type: 'signature', label: 'Unterschrift', required: true },
  ]);
  const shot = {
    uri: deviceFile(Buffer.from('not for the server')),
    fileName: 'IMG_1.HEIC',
    type: 'image/heic',
    fileSize: 14e6,
  };
  launchCamera.mockResolvedValue({ assets: [shot] });

  const jonas = await org.addPerson('Jonas', { language: 'de' });
  await renderApp(jonas, 'FormFill', { id: form.id });
  await fill('Grad', '18,5');
  await setOnline(false);
  await press('Zwischen Plus und Minus wechseln');
  await press('Foto aufnehmen');
  await press('Unterschreiben');
  fireEvent(await screen.findByTestId('signature-canvas'), 'end');
  await press('Fertig');
  await waitFor(() => expect(keptFilesOf(jonas)).toHaveLength(2));

  await restartApp();
  await goTo('FormFill', { id: form.id });
  await screen.findByDisplayValue('-18,5');
  await press('Absenden');
  await screen.findByText('Auf diesem Gerät gespeichert');
  await org.disturb({ mode: 'loseReply', method: 'POST', path: `/forms/${form.id}/responses`, times: 1 });
  await setOnline(true);
  await screen.findByText('Antwort gesendet');

  const [{ cold, photo, signed }, ...repeats] = await answersTo(form);
  expect([cold, photo.name, signed.name, repeats]).toEqual([-18.5, 'IMG_1.jpg', 'signature.png', []]);
  await waitFor(() => expect(keptFilesOf(jonas)).toEqual([]));
});

test('a refused response comes back into the fields, and can be sent again', async () => {
  const form = await publish([{ id: 'note', type: 'longText', label: 'Note' }]);
  await renderApp(await org.addPerson('Mia'), 'FormFill', { id: form.id });
  await fill('Note', 'The seal is worn');
  await org.disturb({
    mode: 'refuse',
    code: 'FORM_NOT_OPEN',
    method: 'POST',
    path: `/forms/${form.id}/responses`,
    times: 1,
  });
  await press('Submit');
  await press('Back to my answers');
  await screen.findByDisplayValue('The seal is worn');
  await press('Submit');
  await screen.findByText('Response sent');
  expect(await answersTo(form)).toEqual([{ note: 'The seal is worn' }]);
  await press('Fill in again');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test('an attachment over 25 MB is refused before uploading, and a failed upload can be tried again', async () => {
  const document = (name, size) => ({ uri: deviceFile(), name, size, mimeType: 'image/png' });
  getDocumentAsync.mockResolvedValue({ assets: [document('huge.png', 27e6), document('Plan ü.png', 70)] });
  await renderApp(await org.addPerson('Sam', { role: 'manager' }), 'TaskComposer');
  await org.disturb({ mode: 'fail', path: '/files', times: 1 });
  await press('Choose file');
  await screen.findByText('huge.png is too large. The limit is 25 MB.');
  await screen.findByText(/^Not attached/);
  await press('Try again');
  await screen.findByText('1 KB');
  expect(screen.getByText('Plan ü.png')).toBeOnTheScreen();
});

test("a form that is built from a task's picker comes back as its choice", async () => {
  await renderApp(await org.addPerson('Sam', { role: 'manager' }), 'TaskComposer');
  await press(/^Form\b/);
  await press('New form');
  await press('Add field');
  await press('Signature');
  await fill('Question', 'Signed by');
  await fill('Title', 'Handover');
  await press('Attach to a task');
  await screen.findByRole('button', { name: 'Form: Handover' });
});
