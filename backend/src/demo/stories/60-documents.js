import { samplePdf } from '../samplePdf.js';

const EVERYONE = { allOrg: true };

async function shelve(admin, folder, title, audience, ...pages) {
  const { url } = await admin.upload(`${title}.pdf`, samplePdf(pages));
  await admin.post('/documents', { folder, title, fileUrl: url, audience });
}

export default async function documents({ retail, hospital }) {
  const { admin } = retail.people;
  await shelve(
    admin,
    '',
    'Staff handbook',
    EVERYONE,
    [
      'Staff handbook (sample)',
      'Welcome to Northwind Markets.',
      'Your store manager shows you round on day one.',
    ],
    ['Shifts and breaks', 'Rotas are posted two weeks ahead.', 'Agree swaps with your store manager.'],
  );
  await shelve(admin, 'Safety', 'Fire evacuation plan', EVERYONE, [
    'Fire evacuation (sample)',
    '1. Raise the alarm.',
    '2. Guide customers to the nearest exit.',
    '3. Meet at the assembly point in the car park.',
  ]);
  await shelve(
    admin,
    'Safety',
    'Cold chain guide',
    { allOrg: true, groupIds: [retail.groups.refrigeration.id] },
    [
      'Cold chain (sample)',
      'Check every chiller at opening and at closing.',
      'Report any reading outside its marked range.',
    ],
  );
  await shelve(admin, 'Store routines', 'Closing the till', { groupIds: [retail.groups.germany.id] }, [
    'Closing the till (sample)',
    'Count the drawer with a second person.',
    'Both of you sign the cash sheet.',
  ]);
  await shelve(hospital.people.admin, 'Ward routines', 'Shift handover', EVERYONE, [
    'Shift handover (sample)',
    'Hand over at the bedside.',
    'Name every open task and who takes it.',
  ]);
}
