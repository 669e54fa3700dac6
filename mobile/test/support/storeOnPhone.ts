import { phoneServices } from '@/device/expo/phoneServices';
import { createNotesStore } from '@/notes/domain/createNotesStore';
import { collectionOf } from './makeNote';

/** Leaves these notes in the phone's storage, for the app to find when it starts. */
export async function storeOnPhone(notes) {
  const store = createNotesStore({ ...phoneServices, now: Date.now });
  await store.load();
  await store.restore(collectionOf(notes), 'merge');
}
