import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshRegistration, storeRotatedToken } from '@/store/notifications/registration';
import { selectExpectedSubscription, syncSubscription } from '@/store/notifications/subscription';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Syncs at launch, on every change, on return and reconnection, and again after a failure. */
export function useSubscriptionSync(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const expectedSubscription = useAppSelector(selectExpectedSubscription);
  const resumeCount = useAppSelector((state) => state.pushStatus.resumeCount);
  const failureCount = useAppSelector((state) => state.pushStatus.syncFailureCount);

  useEffect(
    () => push.onTokenChange((pushToken) => dispatch(storeRotatedToken(pushToken))),
    [dispatch, push],
  );

  useEffect(() => void dispatch(refreshRegistration()), [dispatch, resumeCount]);

  useEffect(() => void dispatch(syncSubscription()), [dispatch, expectedSubscription, resumeCount]);

  useEffect(() => {
    if (failureCount === 0) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timeout = setTimeout(() => void dispatch(syncSubscription()), delayMs);
    return () => clearTimeout(timeout);
  }, [dispatch, failureCount]);
}
