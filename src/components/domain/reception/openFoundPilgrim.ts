import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';

/** Opens Pilgrim Detail as the result of a lookup, where an earlier receive shows as a warning. */
export function openFoundPilgrim(pilgrim: Pilgrim): void {
  Keyboard.dismiss();
  router.navigate(`/pilgrims/${pilgrim.id}?origin=lookup`);
}
