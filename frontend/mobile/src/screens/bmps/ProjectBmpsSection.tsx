import type { ReactElement } from 'react';
import { SearchListScreen } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecordsBy } from '../../sync';
import { BmpCard } from './BmpCard';

const MIN_SEARCHABLE_BMP_COUNT = 8;

export function ProjectBmpsSection({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const bmps = useRecordsBy('bmps', 'projectId', projectId);
  return (
    <SearchListScreen
      resource="bmps"
      records={bmps}
      renderItem={(bmp) => <BmpCard bmp={bmp} />}
      empty={{
        icon: 'water-outline',
        title: 'No BMPs yet',
        message: 'Add the ponds, swales and other practices that treat runoff from this project.',
      }}
      placeholder="Search BMPs"
      minSearchableCount={MIN_SEARCHABLE_BMP_COUNT}
      action={{
        label: 'Add BMP',
        onPress: () => navigation.navigate('BmpForm', { initialValues: { projectId } }),
      }}
    />
  );
}
