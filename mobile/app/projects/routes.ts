import { anId, aProject, forManagers, needing } from '../guards';
import { ProjectMapScreen } from '../map/project-map';
import { SiteFormScreen } from '../map/site-form';
import { ProjectScreen } from './project';
import { ProjectFormScreen } from './project-form';

export const projectRoutes = {
  Project: needing(ProjectScreen, anId),
  ProjectForm: forManagers(ProjectFormScreen),
  ProjectMap: needing(ProjectMapScreen, aProject),
  SiteForm: needing(SiteFormScreen, ({ id, projectId }) => id ?? projectId),
};
