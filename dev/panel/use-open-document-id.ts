import { useGlobalSearchParams, usePathname } from 'expo-router';

/** The id of the document on Line Steps or Review; undefined on any other screen. */
export function useOpenDocumentId() {
  const { id } = useGlobalSearchParams<{ id?: string }>();
  return usePathname().startsWith('/work/') ? id : undefined;
}
