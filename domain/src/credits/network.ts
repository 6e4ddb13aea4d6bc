import { calculateGeneratedLb, calculateLoadLb } from '../loads';
import type { LoadFactors, LoadInputs, PollutantAmounts, RemovalFractions } from '../loads';
import type { Bmp } from '../schemas';

export type RoutingInputs = LoadInputs & Pick<Bmp, 'id' | 'downstreamBmpId'>;
export type CreditInputs = RoutingInputs & Pick<Bmp, 'status' | 'installDate' | 'removedDate'>;

export interface DrainageNode<Inputs extends RoutingInputs = CreditInputs> {
  bmp: Inputs;
  /** The index of `bmp` in the list that the network was created from. */
  index: number;
  loadLb: PollutantAmounts;
  removalFraction: RemovalFractions;
  /** Calculated only when another BMP drains into this one. Otherwise its credit is its load. */
  generatedLb: PollutantAmounts | null;
  downstream: DrainageNode<Inputs> | null;
}

/** Every BMP, each one before the BMP that it drains into. */
export type DrainageNetwork<Inputs extends RoutingInputs = CreditInputs> =
  readonly DrainageNode<Inputs>[];

/** Kahn's topological sort. */
function sortUpstreamFirst<Inputs extends RoutingInputs>(
  nodes: DrainageNetwork<Inputs>,
): DrainageNetwork<Inputs> {
  const inflowCounts = new Map<DrainageNode<Inputs>, number>();
  for (const { downstream } of nodes) {
    if (downstream) inflowCounts.set(downstream, (inflowCounts.get(downstream) ?? 0) + 1);
  }
  const sortedNodes = nodes.filter((node) => !inflowCounts.has(node));
  for (let index = 0; index < sortedNodes.length; index += 1) {
    const downstream = sortedNodes[index]?.downstream;
    if (!downstream) continue;
    const inflowCount = (inflowCounts.get(downstream) ?? 0) - 1;
    inflowCounts.set(downstream, inflowCount);
    if (inflowCount === 0) sortedNodes.push(downstream);
  }
  // The server refuses a cycle, but a phone holds one until its queued edit is rejected.
  for (const [node, inflowCount] of inflowCounts) {
    if (inflowCount === 0) continue;
    node.downstream = null;
    sortedNodes.push(node);
  }
  return sortedNodes;
}

/** `bmps` includes planned and removed BMPs, because runoff still passes through their sites. */
export function createDrainageNetwork<Inputs extends RoutingInputs>(
  bmps: readonly Inputs[],
  factors: LoadFactors,
): DrainageNetwork<Inputs> {
  const downstreamIds = new Set(bmps.map((bmp) => bmp.downstreamBmpId));
  const downstreamNodesById = new Map<string | null, DrainageNode<Inputs>>();
  const nodes = bmps.map((bmp, index): DrainageNode<Inputs> => {
    const hasInflow = downstreamIds.has(bmp.id);
    const node = {
      bmp,
      index,
      downstream: null,
      loadLb: calculateLoadLb(bmp, factors),
      removalFraction: factors.getRemoval(bmp.bmpTypeId).fractions,
      generatedLb: hasInflow ? calculateGeneratedLb(bmp, factors) : null,
    };
    if (hasInflow) downstreamNodesById.set(bmp.id, node);
    return node;
  });
  for (const node of nodes) {
    node.downstream = downstreamNodesById.get(node.bmp.downstreamBmpId) ?? null;
  }
  return sortUpstreamFirst(nodes);
}

/**
 * Returns, for each key, the BMPs that have it and all that share an outfall with them. Credits in
 * such a part equal those in the whole network.
 */
export function splitNetwork<Inputs extends RoutingInputs, Key>(
  network: DrainageNetwork<Inputs>,
  getKey: (bmp: Inputs) => Key,
): Map<Key, DrainageNetwork<Inputs>> {
  // All nodes with one outfall share one set.
  const keysByNode = new Map<DrainageNode<Inputs> | null, Set<Key>>();
  for (const node of [...network].reverse()) {
    const keys = keysByNode.get(node.downstream) ?? new Set();
    keysByNode.set(node, keys.add(getKey(node.bmp)));
  }
  const partsByKey = new Map<Key, DrainageNode<Inputs>[]>();
  for (const node of network) {
    for (const key of keysByNode.get(node) ?? []) {
      const part = partsByKey.get(key) ?? [];
      part.push(node);
      partsByKey.set(key, part);
    }
  }
  return partsByKey;
}
