import { AbsenceFormScreen } from './absence-form';
import { CostCentreFormScreen, CostCentresScreen } from './cost-centres';
import { DayScreen } from './day';
import { EntryFormScreen } from './entry-form';
import { MonthScreen } from './month';
import { OpeningBalanceFormScreen } from './opening-balance-form';
import { PeopleScreen } from './people';
import { PersonScreen } from './person';
import { PersonFormScreen } from './person-form';
import { PublicHolidaysScreen } from './public-holidays';
import { QrCodeFormScreen, QrCodeScreen, QrCodesScreen } from './qr-codes';
import { QrScanScreen } from './qr-scan';
import { ReviewScreen } from './review';
import { WeekScreen } from './week';

export const timeRoutes = {
  TimeDay: DayScreen,
  TimeWeek: WeekScreen,
  TimeMonth: MonthScreen,
  EntryForm: EntryFormScreen,
  AbsenceForm: AbsenceFormScreen,
  QrScan: QrScanScreen,
  Review: ReviewScreen,
  People: PeopleScreen,
  Person: PersonScreen,
  PersonForm: PersonFormScreen,
  OpeningBalanceForm: OpeningBalanceFormScreen,
  CostCentres: CostCentresScreen,
  CostCentreForm: CostCentreFormScreen,
  QrCodes: QrCodesScreen,
  QrCode: QrCodeScreen,
  QrCodeForm: QrCodeFormScreen,
  PublicHolidays: PublicHolidaysScreen,
};
