import { EmergencyNumberFormScreen } from './emergency-number-form';
import { EmergencyNumbersScreen } from './emergency-numbers';
import { RescuePointFormScreen } from './rescue-point-form';
import { RescuePointsScreen } from './rescue-points';

export const emergencyRoutes = {
  RescuePoints: RescuePointsScreen,
  RescuePointForm: RescuePointFormScreen,
  EmergencyNumbers: EmergencyNumbersScreen,
  EmergencyNumberForm: EmergencyNumberFormScreen,
};
