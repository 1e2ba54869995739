import type { Site } from '@dutymark/domain';

import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { requestConfirmation, showToast } from '../../store/overlays';
import { Button } from '../../ui';

/** Archives an active site, or restores an archived one. */
export function ArchiveSiteButton({ site, onArchived }: { site: Site; onArchived: () => void }) {
  const archiveSite = useCallable('archiveSite');
  const restoreSite = useCallable('restoreSite');

  const archiveAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${site.name}?`,
      message: 'You won’t be able to schedule shifts here. Past shifts and timesheets are kept.',
      confirmLabel: 'Archive site',
      isDestructive: true,
    });
    if (isConfirmed) {
      await archiveSite({ siteId: site.id });
      showToast('Site archived');
      onArchived();
    }
  });

  const restoreAction = useAction(async () => {
    await restoreSite({ siteId: site.id });
    showToast('Site restored');
  });

  const { run, isPending } = site.archived ? restoreAction : archiveAction;
  return (
    <Button
      label={site.archived ? 'Restore' : 'Archive'}
      variant="secondary"
      isBusy={isPending}
      onPress={run}
    />
  );
}
