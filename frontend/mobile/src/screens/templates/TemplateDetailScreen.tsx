import { describeSize, hasSameContent } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  ListCard,
  ListScreen,
  MissingRecordState,
  Notice,
  SectionHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useAccount, useRecord, useRejection } from '../../sync';
import { useHasDraft } from './editor/use-template-draft';
import { VersionCard } from './history/VersionCard';
import { TemplateActions } from './TemplateActions';
import { TemplateBadges } from './TemplateCard';
import { useConflictNotice, useTemplateVersions } from './use-template-versions';

export function TemplateDetailScreen({
  route,
  navigation,
}: ScreenProps<'TemplateDetail'>): ReactElement {
  const { id } = route.params;
  const { syncNow } = useAccount();
  const template = useRecord('templates', id);
  const versions = useTemplateVersions(id);
  const conflictNotice = useConflictNotice(versions);
  const rejection = useRejection(id);
  const hasDraft = useHasDraft(id);
  if (!template) return <MissingRecordState label="checklist" />;

  const [currentVersion] = versions;
  const header = (
    <>
      {rejection && (
        <Notice
          tone="error"
          title="The server did not accept this change"
          message={rejection.message}
        />
      )}
      {currentVersion && conflictNotice !== null && (
        <Notice
          tone="warning"
          title="Two edits at once"
          message={conflictNotice}
          action={{
            label: 'Compare them',
            onPress: () => navigation.navigate('TemplateVersion', { id: currentVersion.id }),
          }}
        />
      )}
      <Card>
        <View className="gap-1">
          <AppText variant="title" role="heading">
            {template.name}
          </AppText>
          <AppText color="secondary">{describeSize(template)}</AppText>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <TemplateBadges template={template} />
        </View>
        <TemplateActions template={template} />
      </Card>
      <SectionHeader title="History" />
      {currentVersion && !hasSameContent(template, currentVersion) && (
        <ListCard
          icon="cloud-upload-outline"
          title="Pending version"
          subtitle={`It gets its number when this phone syncs. Until then, inspections use version ${currentVersion.version}.`}
        />
      )}
    </>
  );

  return (
    <ListScreen
      header={header}
      items={versions}
      getKey={(version) => version.id}
      renderItem={(version) => (
        <VersionCard
          version={version}
          isCurrent={version === currentVersion}
          onPress={() => navigation.navigate('TemplateVersion', { id: version.id })}
        />
      )}
      empty={{
        icon: 'cloud-upload-outline',
        title: 'Pending version',
        message: 'Inspections can use this checklist once this phone has synced.',
      }}
      onRefresh={syncNow}
      action={{
        label: hasDraft ? 'Continue editing' : 'Edit checklist',
        icon: 'create-outline',
        onPress: () => navigation.navigate('TemplateEditor', { id }),
      }}
    />
  );
}
