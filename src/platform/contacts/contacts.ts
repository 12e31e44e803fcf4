import PhoneBook from 'react-native-contacts';
import type {Contacts} from '@/shared/device/contacts';
import {toContact} from './toContact';

export const contacts: Contacts = {
  list: async () => (await PhoneBook.getAllWithoutPhotos()).map(toContact),
};
