import { INSTALLED_MODELS } from '../../../dev/faceMatcher';
import { readModel } from './loadModels';
import { repairMobileFaceNet } from './repairMobileFaceNet';

it.each([
  ['an activation fewer', '"op":"Sub"', '"op":"Add"', 'found 32 and 16'],
  ['a convolution already mended', `,"${btoa('Relu')}"`, '', 'found 33 and 15'],
])('refuses a model with %s', async (_, original, changed, message) => {
  const model = await readModel(INSTALLED_MODELS, 'mobilefacenet');
  const modelTopology = JSON.parse(JSON.stringify(model.modelTopology).replace(original, changed));

  await expect(repairMobileFaceNet({ ...model, modelTopology })).rejects.toThrow(message);
});
