import { yearOf } from '@forestry/core/calendar/dates';
import { awaitsProRata } from '@forestry/core/people/holiday-allowance';
import { termOn } from '@forestry/core/people/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordList } from '@/components/records/record-list';
import { useWording } from '@/components/time/wording';
import { Badge } from '@/components/ui/badge';
import { terms } from '@/locales/terms';
import { useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { session } from '@/locales/session';
import { office } from '@forestry/core/locales/time-office';
import { PersonDetail } from './person';

export function PeopleScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const people = useRecords('user', { orderBy: ['-active', 'sortName'] });
  return (
    <RecordList
      title={t(office.people)}
      entity="user"
      rows={people}
      row={(person) => ({
        title: person.name,
        detail: [
          t(session[person.role]),
          person.active
            ? t(office.perWeek, { hours: format.number(termOn(person, 'weeklyTargetHours', today)) })
            : t(office.inactive),
        ],
        children: awaitsProRata(person, yearOf(today)) && (
          <Badge tone="warning" icon="warning" label={t(terms.checkHoliday)} />
        ),
      })}
      add={{ label: t(office.addPerson), onPress: () => navigation.navigate('PersonForm') }}
      detail={(id) => <PersonDetail id={id} />}
      navigate={(id) => navigation.navigate('Person', { id })}
    />
  );
}
