import { anId, aProject, forManagers, needing } from '../guards';
import { ProjectMapScreen, ProjectsMapScreen } from '../map/project-map';
import { SiteFormScreen } from '../map/site-form';
import { ProjectScreen } from './project';
import { ProjectFormScreen } from './project-form';

export const projectRoutes = {
  Project: needing(ProjectScreen, anId),
  ProjectForm: forManagers(ProjectFormScreen),
  ProjectMap: needing(ProjectMapScreen, aProject),
  ProjectsMap: ProjectsMapScreen,
  SiteForm: needing(SiteFormScreen, ({ id, projectId }) => id ?? projectId),
};
