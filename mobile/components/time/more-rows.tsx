import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Row, SectionHeading } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { months } from '@forestry/core/locales/time-months';
import { office } from '@forestry/core/locales/time-office';
import { usage } from '@forestry/core/locales/usage';
import { useIsManager, useMe } from '@/stores/session';
import { PasswordSheet } from '@/components/people/password-sheet';

export function TimeMoreRows(): ReactElement {
  const t = useText();
  const me = useMe();
  const [changing, setChanging] = useState(false);
  return (
    <>
      <SectionHeading title={t(office.section)} />
      {useIsManager() && <ManagerRows />}
      <Row icon="password" title={t(office.changePassword)} onPress={() => setChanging(true)} />
      {changing && <PasswordSheet userId={me.id} onClose={() => setChanging(false)} />}
    </>
  );
}

function ManagerRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const n = useLive([], (read) => read.count('month', { where: { state: 'submitted' } }));
  return (
    <>
      <Row
        icon="fact-check"
        title={t(months.review)}
        detail={n ? t(months.toReview, { n }) : undefined}
        onPress={() => navigation.navigate('Review')}
      />
      <Row icon="groups" title={t(office.people)} onPress={() => navigation.navigate('People')} />
      <Row icon="account-balance" title={t(office.costCentres)} onPress={() => navigation.navigate('CostCentres')} />
      <Row icon="agriculture" title={t(usage.title)} onPress={() => navigation.navigate('Resources')} />
      <Row icon="qr-code" title={t(office.qrCodes)} onPress={() => navigation.navigate('QrCodes')} />
      <Row icon="event" title={t(office.publicHolidays)} onPress={() => navigation.navigate('PublicHolidays')} />
    </>
  );
}
