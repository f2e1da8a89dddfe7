import { CaliperScreen } from './caliper';
import { ListedNameFormScreen, ListedNamesScreen } from './listed-names';
import { StackFormScreen } from './stack-form';
import { StemFormScreen } from './stem-form';
import { WoodListScreen } from './wood-list';
import { WoodListFormScreen } from './wood-list-form';

export const timberRoutes = {
  WoodList: WoodListScreen,
  WoodListForm: WoodListFormScreen,
  StackForm: StackFormScreen,
  StemForm: StemFormScreen,
  Caliper: CaliperScreen,
  ListedNames: ListedNamesScreen,
  ListedNameForm: ListedNameFormScreen,
};
