import type { Template, TemplateContent } from '@siltline/domain/schemas';
import {
  MAX_TEMPLATE_FILE_BYTES,
  createNewDraft,
  describeSize,
  listUnusedStarters,
  parseTemplateFile,
  sortTemplates,
} from '@siltline/domain/templates';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Dialog,
  ListCard,
  ListScreen,
  Notice,
  SectionHeader,
  getErrorMessage,
  showErrorToast,
  showToast,
  useHeader,
  useSyncedList,
} from '../../components';
import { useDependencies } from '../../dependencies';
import type { ScreenProps } from '../../navigation/param-list';
import { useAccount, useRecords, useSyncStatus } from '../../sync';
import { useHasDraft } from './editor/use-template-draft';
import { TemplateCard } from './TemplateCard';
import { useStartDraft } from './use-start-draft';

function StarterCard({ starter }: { starter: TemplateContent }): ReactElement {
  const { createRecord } = useAccount();
  const startDraft = useStartDraft();

  function addStarter(): void {
    createRecord('templates', starter).then(() => showToast('Checklist added'), showErrorToast);
  }

  return (
    <ListCard title={starter.name} subtitle={describeSize(starter)}>
      <View className="-mb-1 flex-row flex-wrap justify-end gap-2">
        <Button
          variant="text"
          label="Customize"
          accessibilityLabel={`Customize ${starter.name}`}
          onPress={() => startDraft(createNewDraft(starter))}
        />
        <Button
          variant="secondary"
          label="Add"
          accessibilityLabel={`Add ${starter.name}`}
          onPress={addStarter}
        />
      </View>
    </ListCard>
  );
}

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { documentPicker } = useDependencies();
  const templates = useRecords('templates');
  const bmpTypes = useRecords('bmp-types');
  const hasNewDraft = useHasDraft();
  const startDraft = useStartDraft();
  const [importError, setImportError] = useState<string | null>(null);
  const starters = useSyncStatus().hasCompletedFirstSync ? listUnusedStarters(templates) : [];

  async function importFile(): Promise<void> {
    try {
      const text = await documentPicker.pickTextFile(MAX_TEMPLATE_FILE_BYTES);
      if (text !== null) startDraft(parseTemplateFile(text, bmpTypes));
    } catch (error) {
      setImportError(getErrorMessage(error));
    }
  }

  function renderEntry(entry: Template | TemplateContent): ReactElement {
    if ('id' in entry) return <TemplateCard template={entry} />;
    return (
      <View className="gap-2">
        {entry === starters[0] && <SectionHeader title="Starter checklists" />}
        <StarterCard starter={entry} />
      </View>
    );
  }

  useHeader('Checklists', { label: 'Import', onPress: importFile });
  return (
    <>
      <ListScreen
        {...useSyncedList({ icon: 'list-outline', title: 'No checklists yet' })}
        items={[...sortTemplates(templates), ...starters]}
        getKey={(entry: Template | TemplateContent) => ('id' in entry ? entry.id : entry.name)}
        getItemType={(entry) => ('id' in entry ? 'template' : 'starter')}
        renderItem={renderEntry}
        header={
          hasNewDraft ? (
            <Notice
              tone="warning"
              message="You have a new checklist that is not saved."
              action={{
                label: 'Continue editing',
                onPress: () => navigation.navigate('TemplateEditor', {}),
              }}
            />
          ) : (
            templates.length === 0 &&
            starters.length > 0 && (
              <Notice
                title="No checklists yet"
                message="Add a starter and fit it to your permit, import a file from another agency, or write your own."
              />
            )
          )
        }
        action={{ label: 'New checklist', onPress: () => startDraft(createNewDraft()) }}
      />
      {importError !== null && (
        <Dialog
          title="This file cannot be imported"
          message={importError}
          onDismiss={() => setImportError(null)}
          actions={<Button label="OK" onPress={() => setImportError(null)} />}
        />
      )}
    </>
  );
}
