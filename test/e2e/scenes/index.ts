import { accountsTours } from './accounts';
import { authoringTours } from './authoring';
import { examTours } from './exam';
import { myTestsTours } from './myTests';
import { oversightTours } from './oversight';
import { proctoringTours } from './proctoring';
import { resultsTours } from './results';
import type { Tours } from './tour';

export const tours: Tours = {
  ...accountsTours,
  ...myTestsTours,
  ...proctoringTours,
  ...examTours,
  ...resultsTours,
  ...authoringTours,
  ...oversightTours,
};
