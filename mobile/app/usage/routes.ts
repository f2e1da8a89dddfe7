import { forManagers, ownUnlessManager } from '../guards';
import { ResourceFormScreen, ResourcesScreen } from './resources';
import { UsageFormScreen } from './usage-form';

export const usageRoutes = {
  UsageForm: ownUnlessManager(UsageFormScreen),
  Resources: forManagers(ResourcesScreen),
  ResourceForm: forManagers(ResourceFormScreen),
};
