import { StackActions } from '@react-navigation/native';
import type { RecordTarget, ReportTarget } from '@siltline/domain/reports';
import { showErrorToast } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { getFormRoute, useOpenRecord } from '../../navigation/use-open-record';
import { useAccount } from '../../sync';

/** Returns a function that opens the record or report behind a row, cell or figure. */
export function useOpenTarget(): (target: RecordTarget | ReportTarget) => void {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { repository, loadProjectHistory } = useAccount();

  async function openRecordTarget({
    resource,
    id,
    projectId,
    opensForm,
  }: RecordTarget): Promise<void> {
    // The phone holds only the latest inspections until their project's history is fetched.
    if (projectId && !repository.getRecord(resource, id)) await loadProjectHistory(projectId);
    const formRoute = opensForm && getFormRoute(resource);
    if (formRoute) navigation.dispatch(StackActions.push(formRoute, { id }));
    else openRecord(resource, id);
  }

  return (target) => {
    if ('resource' in target) openRecordTarget(target).catch(showErrorToast);
    else navigation.push('Report', target);
  };
}
