import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/components/ui/ToastProvider';
import { hasUnloadedUserData, subscribeToWriteFailures } from '@/store/userDataStorage';

/** Reports user data that could not be read at launch, and each write that fails later. */
export function useStorageFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const reportFailure = useEffectEvent((failure: 'readFailed' | 'writeFailed') =>
    showToast({ message: t(`storage.${failure}`) }),
  );

  useEffect(() => {
    if (hasUnloadedUserData()) reportFailure('readFailed');
    return subscribeToWriteFailures(() => reportFailure('writeFailed'));
  }, []);
}
