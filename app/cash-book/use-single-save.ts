import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/domain/api/errors';
import { useHaptics } from '@/hooks/use-haptics';
import { useToast } from '@/hooks/use-toast';

interface SingleSave {
  saveState: 'editing' | 'saving' | 'saved';
  saveOnce: (write: () => Promise<void>) => Promise<void>;
}

/** Books a screen's entry once, even on a double tap. */
export function useSingleSave(): SingleSave {
  const { t } = useTranslation();
  const { playSuccess, playError } = useHaptics();
  const { showToast, showError } = useToast();
  const [saveState, setSaveState] = useState<SingleSave['saveState']>('editing');
  const isStartedRef = useRef(false);

  async function saveOnce(write: () => Promise<void>): Promise<void> {
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    setSaveState('saving');
    try {
      await write();
      playSuccess();
      setSaveState('saved');
    } catch (error) {
      playError();
      if (error instanceof ApiError) showError(error);
      else showToast(t('cashBook.saveFailed'), { tone: 'error' });
      isStartedRef.current = false;
      setSaveState('editing');
    }
  }

  return { saveState, saveOnce };
}
