import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/domain/api/errors';
import { useHaptics } from '@/hooks/use-haptics';
import { useToast } from '@/hooks/use-toast';

interface SingleSave {
  saveState: 'editing' | 'saving' | 'saved';
  save: (write: () => Promise<void>) => Promise<void>;
}

/** Books a screen's entry once, even on a double tap, and then leaves the screen. */
export function useSingleSave(): SingleSave {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playSuccess, playError } = useHaptics();
  const { showToast, showError } = useToast();
  const [saveState, setSaveState] = useState<SingleSave['saveState']>('editing');
  const isStarted = useRef(false);

  // After the render, so that a `DiscardGuard` no longer blocks the navigation.
  useEffect(() => {
    if (saveState === 'saved') navigation.goBack();
  }, [saveState, navigation]);

  async function save(write: () => Promise<void>): Promise<void> {
    if (isStarted.current) return;
    isStarted.current = true;
    setSaveState('saving');
    try {
      await write();
      playSuccess();
      setSaveState('saved');
    } catch (error) {
      playError();
      if (error instanceof ApiError) showError(error);
      else showToast(t('cashBook.saveFailed'), { tone: 'error' });
      isStarted.current = false;
      setSaveState('editing');
    }
  }

  return { saveState, save };
}
