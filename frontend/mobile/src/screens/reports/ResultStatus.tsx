import { formatTimestamp } from '@siltline/domain/dates';
import type { Timestamp } from '@siltline/domain/dates';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { AppText, Notice } from '../../components';
import { useSettings, useSyncStatus } from '../../sync';
import type { ServerResult } from './use-server-result';

interface ResultStatusProps extends Pick<ServerResult<unknown>, 'status' | 'reload'> {
  generatedAt: Timestamp;
}

/** Says how current the figures on the screen are. */
export function ResultStatus({ status, reload, generatedAt }: ResultStatusProps): ReactElement {
  const time = formatTimestamp(generatedAt, useSettings().timeZone);
  const { pendingCount } = useSyncStatus();
  if (status === 'offline') {
    return (
      <Notice
        tone="warning"
        message={`The server cannot be reached. This is the last result, from ${time}.`}
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  const pendingNote =
    pendingCount > 0 ? `, without ${formatCount(pendingCount, 'unsent change')}` : '';
  return (
    <AppText variant="caption" color="secondary" aria-live="polite" className="px-1">
      {status === 'loading'
        ? `Updating the result of ${time}…`
        : `Calculated ${time}${pendingNote}`}
    </AppText>
  );
}
