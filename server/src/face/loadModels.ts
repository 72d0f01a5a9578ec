import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModel } from '@tensorflow/tfjs-converter';
import { io, setBackend } from '@tensorflow/tfjs-core';
import type { ModelName } from './modelFiles';
import { repairMobileFaceNet } from './repairMobileFaceNet';

export interface FaceModels {
  detector: GraphModel;
  mesh: GraphModel;
  embedder: GraphModel;
}

export async function readModel(directory: string, name: ModelName): Promise<io.ModelArtifacts> {
  const json: io.ModelJSON = JSON.parse(await readFile(join(directory, `${name}.json`), 'utf8'));
  const weights = new Uint8Array(await readFile(join(directory, `${name}.bin`)));
  return io.getModelArtifactsForJSONSync(
    json,
    io.getWeightSpecs(json.weightsManifest),
    weights.buffer,
  );
}

function toGraph(model: io.ModelArtifacts): Promise<GraphModel> {
  return loadGraphModel(io.fromMemory(model));
}

export async function loadModels(directory: string): Promise<FaceModels> {
  if (!(await setBackend('wasm'))) {
    throw new Error('The WebAssembly backend for face matching did not start');
  }
  return {
    detector: await toGraph(await readModel(directory, 'blazeface')),
    mesh: await toGraph(await readModel(directory, 'facemesh')),
    embedder: await toGraph(await repairMobileFaceNet(await readModel(directory, 'mobilefacenet'))),
  };
}
