import { weeklyHoursOn } from '@forestry/core/company/weekly-target';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { useWording } from '@/components/time/wording';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { session } from '@/locales/session';
import { office } from '@/locales/time-office';
import { PersonDetail } from './person';

export function PeopleScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const people = useRecords('user', { orderBy: ['-active', 'sortName'] });
  return (
    <Split
      navigate={(id) => navigation.navigate('Person', { id })}
      detail={(id) => <PersonDetail id={id} />}
      list={(open, selectedId) => (
        <Screen
          title={t(office.people)}
          layout="fill"
          footer={
            <Button
              kind="primary"
              icon="person-add"
              label={t(office.addPerson)}
              onPress={() => navigation.navigate('PersonForm')}
            />
          }
        >
          <List
            rows={people}
            renderRow={(person) => (
              <RecordRow
                entity="user"
                record={person}
                title={person.name}
                detail={[
                  t(session[person.role]),
                  person.active
                    ? t(office.perWeek, { hours: format.number(weeklyHoursOn(person, today)) })
                    : t(office.inactive),
                ]}
                selected={person.id === selectedId}
                onPress={() => open(person.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
