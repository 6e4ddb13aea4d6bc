import { formatClusterCount } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { MAP_COLORS } from '@siltline/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

export const USER_DOT_SIZE = 30;

interface LayerSymbolProps {
  layer: MapLayer;
  color: string;
}

/** A square for a project, a dot for a BMP and a pin for a complaint. */
export function LayerSymbol({ layer, color }: LayerSymbolProps): ReactElement {
  return <View style={[styles.symbol, styles[layer], { backgroundColor: color }]} />;
}

/** A `LayerSymbol` in a box whose center is the spot that it marks: for a pin, its tip. */
export function FeatureSymbol(props: LayerSymbolProps): ReactElement {
  return (
    <View style={props.layer === 'complaints' && styles.pinBox}>
      <LayerSymbol {...props} />
    </View>
  );
}

export function ClusterSymbol({ recordCount }: { recordCount: number }): ReactElement {
  return (
    <View style={[styles.symbol, styles.cluster]}>
      <Text allowFontScaling={false} style={styles.clusterCount}>
        {formatClusterCount(recordCount)}
      </Text>
    </View>
  );
}

export function SelectionRing(): ReactElement {
  return <View style={styles.selectionRing} />;
}

export function UserDot(): ReactElement {
  return (
    <View style={styles.userHalo}>
      <View style={[styles.symbol, styles.userDot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 22, height: 22, borderWidth: 2, borderColor: MAP_COLORS.outline },
  projects: { borderRadius: 5 },
  bmps: { borderRadius: 11 },
  complaints: { borderRadius: 11, borderBottomRightRadius: 0, transform: [{ rotate: '45deg' }] },
  pinBox: { height: 54, paddingHorizontal: 2 },
  cluster: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MAP_COLORS.cluster,
  },
  clusterCount: { fontSize: 13, fontWeight: '700', color: MAP_COLORS.outline },
  selectionRing: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 3,
    borderColor: MAP_COLORS.drawing,
  },
  userHalo: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: USER_DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${MAP_COLORS.drawing}40`,
  },
  userDot: { width: 14, height: 14, borderRadius: 7, backgroundColor: MAP_COLORS.drawing },
});
