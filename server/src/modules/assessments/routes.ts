import { attemptRoutes } from './attempts/routes.ts';
import { authoringRoutes } from './authoring/routes.ts';
import { questionFileRoutes } from './question-files/routes.ts';
import { resultRoutes } from './results/routes.ts';

export const assessmentRoutes = [
  ...attemptRoutes,
  ...authoringRoutes,
  ...questionFileRoutes,
  ...resultRoutes,
];
