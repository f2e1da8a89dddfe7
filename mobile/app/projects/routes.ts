import { ProjectScreen } from './project';
import { ProjectFormScreen } from './project-form';

export const projectRoutes = { Project: ProjectScreen, ProjectForm: ProjectFormScreen };
