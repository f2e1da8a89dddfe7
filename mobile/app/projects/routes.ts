import { ProjectMapScreen } from '../map/project-map';
import { SiteFormScreen } from '../map/site-form';
import { ProjectScreen } from './project';
import { ProjectFormScreen } from './project-form';

export const projectRoutes = {
  Project: ProjectScreen,
  ProjectForm: ProjectFormScreen,
  ProjectMap: ProjectMapScreen,
  SiteForm: SiteFormScreen,
};
