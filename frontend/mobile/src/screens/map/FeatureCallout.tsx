import { describeFeature } from '@siltline/domain/map';
import type { FeatureSummary } from '@siltline/domain/map';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText, CARD_SHADOW, ListRow, StatusBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';

/** The records at a pressed spot. It is not a native callout, which polygons cannot have. */
export function FeatureCallout({ features }: { features: FeatureSummary[] }): ReactElement {
  const openRecord = useOpenRecord();
  return (
    <View className="overflow-hidden rounded-2xl bg-card" style={CARD_SHADOW}>
      {features.length > 1 && (
        <AppText variant="label" color="secondary" className="px-[18px] pt-3">
          {formatCount(features.length, 'record')} here
        </AppText>
      )}
      <FlatList
        style={{ maxHeight: 240, flexGrow: 0 }}
        data={features}
        renderItem={({ item: feature }) => (
          <ListRow
            title={feature.name}
            subtitle={describeFeature(feature)}
            badges={<StatusBadge status={feature.status} />}
            onPress={() => openRecord(feature.layer, feature.id)}
          />
        )}
      />
    </View>
  );
}
