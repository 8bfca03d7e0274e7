import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { newAddress } from '#testing/world.js';

import { press, renderApp, world } from './support/app';
import { deviceFile, PhoneFormData } from './support/media';

globalThis.FormData = PhoneFormData;

let org;
beforeEach(async () => {
  org = await world.addOrganization();
  await renderApp(org.admin, 'StaffImport');
});

const invited = async () => (await org.admin.get('/members?status=invited')).items;

async function choose(button, text, encoding) {
  const bytes = Buffer.from(text, encoding);
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: deviceFile(bytes), name: 'staff.csv', mimeType: 'text/csv', size: bytes.length }],
  });
  await press(button);
}

test('a list with a problem names its row and imports nothing, and the mended one imports after a preview', async () => {
  const email = newAddress();
  await choose('Choose a file', `email;name;role;groups\n${email};Zoë;boss;Store 12`);
  await screen.findByText('Row 2, role');
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();

  await choose(/^staff\.csv/, `email;name;role;groups\n${email};Zoë;manager;Store 12`);
  await screen.findByText('New groups (1): Store 12');
  expect(await invited()).toEqual([]);
  await press('Import');
  await screen.findByText('Invited: 1. Changed: 0.');
  expect(await invited()).toMatchObject([{ email, displayName: 'Zoë', role: 'manager' }]);
});

test('a file in a Windows code page asks for its encoding, and then shows the name right', async () => {
  await choose('Choose a file', `email,name\n${newAddress()},Jürgen Groß`, 'latin1');
  await press(/^Encoding/);
  await press('Western European (Windows)', 'radio');
  await screen.findByText('Jürgen Groß');
});
