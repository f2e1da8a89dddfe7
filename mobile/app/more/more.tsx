import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AddressMoreRows } from '@/components/addresses/more-rows';
import { DocumentMoreRows } from '@/components/documents/more-rows';
import { EmergencyMoreRows } from '@/components/emergency/more-rows';
import { ReportMoreRows } from '@/components/reports/more-rows';
import { TaskMoreRows } from '@/components/tasks/more-rows';
import { TimberMoreRows } from '@/components/timber/more-rows';
import { TimeMoreRows } from '@/components/time/more-rows';
import { SignOutSheet } from '@/components/session/sign-out-sheet';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Row, SectionHeading } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { session } from '@/locales/session';
import { sync } from '@/locales/sync';
import { useMe, useSession } from '@/stores/session';

export function MoreScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const me = useMe();
  const company = useSession((state) => state.session?.company);
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={t(common.more)} layout="rows">
      <Column padded>
        <Card>
          <Text variant="name">{me.name}</Text>
          <Text variant="detail">{`${t(session[me.role])} · ${company?.name ?? ''}`}</Text>
          {company?.sample && <Badge tone="info" label={t(session.sample)} />}
        </Card>
      </Column>
      <AddressMoreRows />
      <TaskMoreRows />
      <DocumentMoreRows />
      <ReportMoreRows />
      <TimeMoreRows />
      <TimberMoreRows />
      <EmergencyMoreRows />
      <SectionHeading title={t(session.thisDevice)} />
      <Row icon="sync" title={t(sync.title)} onPress={() => navigation.navigate('Sync')} />
      <Row icon="settings" title={t(session.settings)} onPress={() => navigation.navigate('Settings')} />
      <Row icon="logout" title={t(session.signOut)} onPress={() => setLeaving(true)} />
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
