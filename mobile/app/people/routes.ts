import { anId, forManagers, needing } from '../guards';
import { PeopleScreen } from './people';
import { PersonScreen } from './person';
import { PersonFormScreen } from './person-form';

export const peopleRoutes = {
  People: forManagers(PeopleScreen),
  Person: forManagers(needing(PersonScreen, anId)),
  PersonForm: forManagers(PersonFormScreen),
};
