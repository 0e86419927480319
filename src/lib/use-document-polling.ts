import { useFocusEffect } from 'expo-router';
import { useHandheld } from './runtime';

/** Refreshes the location's documents periodically while the calling screen is focused. */
export function useDocumentPolling() {
  useFocusEffect(useHandheld().documents.startPolling);
}
