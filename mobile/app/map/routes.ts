import { EmergencyNumberFormScreen } from '@/app/emergency/emergency-number-form';
import { EmergencyNumbersScreen } from '@/app/emergency/emergency-numbers';
import { RescuePointFormScreen } from '@/app/emergency/rescue-point-form';
import { RescuePointsScreen } from '@/app/emergency/rescue-points';

export const mapRoutes = {
  RescuePoints: RescuePointsScreen,
  RescuePointForm: RescuePointFormScreen,
  EmergencyNumbers: EmergencyNumbersScreen,
  EmergencyNumberForm: EmergencyNumberFormScreen,
};
