import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { type SeatNotice, seatNoticeDismissed } from '@/core/seats/slice';
import { useErrorText } from '@/hooks/use-error-text';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';

/** Names the seats that have left the cart, and says why. */
export function SeatNoticeDialog({ notice }: { notice: SeatNotice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const playWarning = useEffectEvent(useHaptics().playWarning);
  useEffect(() => playWarning(), []);

  const count = notice.seatLabels.length;
  const isExpired = notice.kind === 'expired';
  const dismiss = (): void => void dispatch(seatNoticeDismissed());
  return (
    <Dialog
      isVisible
      title={t(`seats.notice.${notice.kind}Title`, { count })}
      message={
        notice.kind === 'failed'
          ? getErrorText(notice.failure)
          : t(`seats.notice.${notice.kind}Message`, { count })
      }
      onDismiss={dismiss}
      footer={<Button label={t('seats.notice.dismiss')} onPress={dismiss} />}
    >
      <ListGroup>
        {notice.seatLabels.map((label, index) => (
          <ListRow
            key={index}
            title={label}
            icon={isExpired ? 'time-outline' : 'close-circle-outline'}
            tone={isExpired ? 'warning' : 'error'}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}
