import { useState } from 'react';
import type { ReactElement } from 'react';
import { ListScreen, useRecordSearch } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecordsBy } from '../../sync';
import { BmpCard } from './BmpCard';

const MIN_SEARCHABLE_BMP_COUNT = 8;

export function ProjectBmpsSection({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const bmps = useRecordsBy('bmps', 'projectId', projectId);
  const matches = useRecordSearch('bmps', bmps, query);
  const isSearchable = bmps.length >= MIN_SEARCHABLE_BMP_COUNT || query !== '';
  return (
    <ListScreen
      items={matches}
      getKey={(bmp) => bmp.id}
      renderItem={(bmp) => <BmpCard bmp={bmp} />}
      empty={{
        icon: 'water-outline',
        title: 'No BMPs yet',
        message: 'Add the ponds, swales and other practices that treat runoff from this project.',
      }}
      search={
        isSearchable ? { placeholder: 'Search BMPs', value: query, onChange: setQuery } : undefined
      }
      action={{
        label: 'Add BMP',
        onPress: () => navigation.navigate('BmpForm', { initialValues: { projectId } }),
      }}
    />
  );
}
