import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  safetyServer,
  sampleContact,
} from '../../../../dev/testing/records/safety';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const SAM = sampleContact();

async function editSam() {
  const phone = await startSignedInPhone({
    server: safetyServer({ contacts: [SAM] }),
  });
  await showApp(phone);
  await press('Settings');
  await press(/Emergency contacts/);
  await press(/07700 900123/);
  return phone;
}

test('a number of six digits is refused beside its field', async () => {
  const { server } = await editSam();
  await type('Phone number', '(01) 23-45');
  await press('Save');
  expect(await screen.findByText(/7 to 15 digits/)).toBeOnTheScreen();
  expect(server.callsTo(`PATCH /contacts/${SAM.id}`)).toEqual([]);
});

test('switching the last contact off warns that nobody is alerted', async () => {
  await editSam();
  const notify = await screen.findByLabelText('Alert on SOS');
  await act(async () => fireEvent(notify, 'valueChange', false));
  await press('Save');
  expect(await screen.findByText(/None of your contacts/)).toBeOnTheScreen();
});

test('a contact can be deleted', async () => {
  const { server } = await editSam();
  await press('Delete contact');
  expect(
    await screen.findByText('No emergency contacts yet')
  ).toBeOnTheScreen();
  expect(server.callsTo(`DELETE /contacts/${SAM.id}`)).toHaveLength(1);
});
