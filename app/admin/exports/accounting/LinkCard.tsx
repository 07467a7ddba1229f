import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { requestDatevSignInUrl } from '@/core/exports/browser-urls';
import { sendChange } from '@/core/exports/queries';
import { type Accounting, endDatevLinkEndpoint } from '@/domain/api/accounting';
import { useAppDispatch } from '@/hooks/use-store';
import type { Tone } from '@/theme/colors';
import { RequestDialog } from '../../RequestDialog';
import { CardActions } from '../CardActions';
import { useBrowserLink } from '../use-browser-link';

const BADGES: Record<Accounting['link'], { icon: IconName; tone: Tone }> = {
  unavailable: { icon: 'cloud-offline-outline', tone: 'neutral' },
  not_linked: { icon: 'link-outline', tone: 'neutral' },
  linked: { icon: 'cloud-done-outline', tone: 'success' },
  expired: { icon: 'time-outline', tone: 'warning' },
};

/** The sign-in ends in the browser. `link` is read again when the app returns to the foreground. */
export function LinkCard({ link }: { link: Accounting['link'] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOpening, openLink } = useBrowserLink(requestDatevSignInUrl);
  const [isUnlinking, setIsUnlinking] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          {...BADGES[link]}
          title={t(`accounting.links.${link}.title`)}
          caption={t(`accounting.links.${link}.caption`)}
        />
        {link !== 'unavailable' && (
          <CardActions>
            {link !== 'not_linked' && (
              <Button
                variant="text"
                size="small"
                label={t('accounting.unlink')}
                onPress={() => setIsUnlinking(true)}
              />
            )}
            {link !== 'linked' && (
              <Button
                variant="tonal"
                size="small"
                icon="open-outline"
                label={t('accounting.link')}
                isBusy={isOpening}
                onPress={openLink}
              />
            )}
          </CardActions>
        )}
      </ListGroup>
      {isUnlinking && (
        <RequestDialog
          title={t('accounting.unlinkTitle')}
          message={t('accounting.unlinkMessage')}
          confirmLabel={t('accounting.unlink')}
          onConfirm={() => dispatch(sendChange('Accounting', endDatevLinkEndpoint, {}))}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </>
  );
}
