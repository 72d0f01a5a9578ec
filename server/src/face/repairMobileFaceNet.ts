import { dispose, io, mul, tidy } from '@tensorflow/tfjs-core';

interface GraphNode {
  name: string;
  op: string;
  input?: string[];
  attr?: { fused_ops?: { list: { s: string[] } }; num_args?: { i: string } };
}

/** One PReLU, which the graph spells `relu(x) + (x - abs(x)) * slope` after a convolution. */
interface Activation {
  convolution: GraphNode;
  slopeName: string;
  outputName: string;
  nodeNames: string[];
}

const ACTIVATIONS = 33;
const CLIPPED_CONVOLUTIONS = 16;
/** The stored slopes are negated, and halved because `x - abs(x)` doubles them. */
const SLOPE_CORRECTION = -2;

function findActivations(nodes: GraphNode[]): Activation[] {
  const consumerOf = (source?: GraphNode): GraphNode | undefined =>
    source && nodes.find(node => node.input?.includes(source.name));

  return nodes
    .filter(node => node.op === 'Sub')
    .flatMap(difference => {
      const convolution = nodes.find(node => node.name === difference.input?.[0]);
      const product = consumerOf(difference);
      const sum = consumerOf(product);
      const slopeName = product?.input?.[1];
      if (!convolution?.attr?.fused_ops || !slopeName || sum?.op !== 'Add') {
        return [];
      }
      const nodeNames = [difference, sum].flatMap(node => [node.name, ...(node.input ?? [])]);
      return { convolution, slopeName, outputName: sum.name, nodeNames };
    });
}

function assertKnownDamage(activations: Activation[]): void {
  const clipped = activations.filter(({ convolution }) =>
    convolution.attr?.fused_ops?.list.s.includes(btoa('Relu')),
  );
  if (activations.length !== ACTIVATIONS || clipped.length !== CLIPPED_CONVOLUTIONS) {
    throw new Error(
      `Cannot repair this MobileFaceNet: expected ${ACTIVATIONS} activations and ` +
        `${CLIPPED_CONVOLUTIONS} clipped convolutions, found ${activations.length} and ${clipped.length}`,
    );
  }
}

function fuse({ convolution, slopeName, outputName }: Activation): GraphNode {
  return {
    ...convolution,
    name: outputName,
    input: [...(convolution.input ?? []), slopeName],
    attr: {
      ...convolution.attr,
      fused_ops: { list: { s: [btoa('BiasAdd'), btoa('Prelu')] } },
      num_args: { i: '2' },
    },
  };
}

/**
 * As published, this model matches everyone with everyone: its converter negated the PReLU slopes
 * and clipped some convolutions at zero. Rebuilding each activation as one fused convolution with
 * the right slope undoes both, and saves five passes over every feature map.
 */
export async function repairMobileFaceNet(model: io.ModelArtifacts): Promise<io.ModelArtifacts> {
  const topology = model.modelTopology as { node: GraphNode[] };
  const activations = findActivations(topology.node);
  assertKnownDamage(activations);

  const slopeNames = new Set(activations.map(({ slopeName }) => slopeName));
  const weights = tidy(() =>
    Object.entries(io.decodeWeights(model.weightData ?? [], model.weightSpecs ?? [])).map(
      ([name, tensor]) => ({
        name,
        tensor: slopeNames.has(name) ? mul(tensor, SLOPE_CORRECTION) : tensor,
      }),
    ),
  );
  const { data, specs } = await io.encodeWeights(weights);
  dispose(weights);

  const replaced = new Set(activations.flatMap(({ nodeNames }) => nodeNames));
  const untouched = topology.node.filter(({ name }) => !replaced.has(name));
  return {
    ...model,
    modelTopology: { ...topology, node: [...untouched, ...activations.map(fuse)] },
    weightData: data,
    weightSpecs: specs,
  };
}
