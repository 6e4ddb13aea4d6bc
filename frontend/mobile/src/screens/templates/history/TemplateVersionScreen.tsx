import type { Template, TemplateVersion } from '@siltline/domain/schemas';
import { compareVersions, createRestoreDraft, hasSameContent } from '@siltline/domain/templates';
import type { TemplateDraft } from '@siltline/domain/templates';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  MissingRecordState,
  Screen,
  SectionHeader,
  SelectInput,
  TabStrip,
  useHeader,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import type { ScreenProps } from '../../../navigation/param-list';
import { useRecord, useRecords } from '../../../sync';
import { SaveSheet } from '../editor/SaveSheet';
import { TemplatePreview } from '../TemplatePreview';
import { useTemplateVersions } from '../use-template-versions';
import { ChangeList } from './ChangeList';
import { VersionCard } from './VersionCard';

const TABS = ['Changes', 'Preview'] as const;

function VersionChanges({
  template,
  version,
}: {
  template: Template;
  version: TemplateVersion;
}): ReactElement {
  const navigation = useAppNavigation();
  const bmpTypes = useRecords('bmp-types');
  const versions = useTemplateVersions(template.id);
  const [otherNumber, setOtherNumber] = useState<string | null>(null);
  const [restoreDraft, setRestoreDraft] = useState<TemplateDraft | null>(null);
  const comparison = compareVersions(versions, version, otherNumber, bmpTypes);

  const restoreButton = (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label="Restore this version"
      onPress={() => setRestoreDraft(createRestoreDraft(template, version, bmpTypes))}
    />
  );
  return (
    <Screen footer={!hasSameContent(template, version) && restoreButton}>
      <VersionCard version={version} isCurrent={version.id === versions[0]?.id} />
      {comparison && (
        <>
          <Card>
            <SelectInput
              label="Compare with"
              options={comparison.options}
              value={comparison.otherNumber}
              onChange={setOtherNumber}
            />
          </Card>
          <SectionHeader title={comparison.title} />
          <ChangeList changes={comparison.changes} />
        </>
      )}
      {restoreDraft && (
        <SaveSheet
          template={template}
          draft={restoreDraft}
          onSaved={() => navigation.goBack()}
          onClose={() => setRestoreDraft(null)}
        />
      )}
    </Screen>
  );
}

export function TemplateVersionScreen({ route }: ScreenProps<'TemplateVersion'>): ReactElement {
  const version = useRecord('template-versions', route.params.id);
  const template = useRecord('templates', version?.templateId ?? null);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Changes');
  useHeader(version?.name ?? 'Version');
  if (!version || !template) return <MissingRecordState label="version" />;
  return (
    <View className="flex-1 bg-page">
      <TabStrip labels={TABS} value={tab} onChange={setTab} />
      {tab === 'Changes' ? (
        <VersionChanges template={template} version={version} />
      ) : (
        <TemplatePreview content={version} />
      )}
    </View>
  );
}
