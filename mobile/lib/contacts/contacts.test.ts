import { toVCard } from '@forestry/core/imports/vcard-export';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { readContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ...jest.requireActual('../../../node_modules/expo-contacts/src/types/Contact.props'),
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

test('without the permission nothing is read', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await readContacts()).toBe('denied');
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
});

test('a contact becomes a vCard with its labels', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    {
      fullName: 'Ueli Müller',
      company: null,
      phones: [{ id: '1', label: '_$!<Mobile>!$_', number: '079 555 01 02' }],
      emails: [],
      addresses: [{ id: '2', street: 'Dorf 4', postcode: '3556', city: 'Trub' }],
    },
  ]);
  expect(toVCard(await readContacts())).toContain(
    'FN:Ueli Müller\r\nN:Müller;Ueli;;;\r\nTEL;TYPE=CELL:079 555 01 02\r\nADR:;;Dorf 4;Trub;;3556;\r\n',
  );
});
