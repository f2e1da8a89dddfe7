import { TrashScreen } from '../trash/trash';
import { AddressScreen } from './address';
import { AddressFormScreen } from './address-form';
import { AddressMergeScreen } from './address-merge';
import { AddressesScreen } from './addresses';
import { DuplicatesScreen } from './duplicates';

export const addressRoutes = {
  Addresses: AddressesScreen,
  Address: AddressScreen,
  AddressForm: AddressFormScreen,
  AddressMerge: AddressMergeScreen,
  Duplicates: DuplicatesScreen,
  Trash: TrashScreen,
};
