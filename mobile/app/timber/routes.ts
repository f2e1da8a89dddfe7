import { anId, forManagers, needing } from '../guards';
import { CaliperScreen } from './caliper';
import { ListedNameFormScreen, ListedNamesScreen } from './listed-names';
import { StackFormScreen } from './stack-form';
import { StemFormScreen } from './stem-form';
import { WoodListScreen } from './wood-list';
import { WoodListFormScreen } from './wood-list-form';

const aList = ({ list }: { list?: string }): boolean => list === 'species' || list === 'assortment';

export const timberRoutes = {
  WoodList: needing(WoodListScreen, anId),
  WoodListForm: WoodListFormScreen,
  StackForm: needing(StackFormScreen, ({ id, woodListId }) => id ?? woodListId),
  StemForm: needing(StemFormScreen, ({ id, woodListId }) => id ?? woodListId),
  Caliper: CaliperScreen,
  ListedNames: forManagers(needing(ListedNamesScreen, aList)),
  ListedNameForm: forManagers(needing(ListedNameFormScreen, aList)),
};
