import { act } from '@testing-library/react-native';
import { subscribeToExternalWrites } from '@/services/externalWrites';

/** Reports a write by another browser tab. Requires a mock of `@/services/externalWrites`. */
export async function reportExternalWrite(storageKey) {
  const [, listener] = subscribeToExternalWrites.mock.calls.findLast(([key]) => key === storageKey);
  await act(listener);
}
