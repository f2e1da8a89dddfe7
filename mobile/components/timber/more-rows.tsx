import { common } from '@forestry/core/locales/common';
import { timber } from '@forestry/core/locales/timber';
import { woodPapers } from '@forestry/core/locales/wood-papers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, SectionHeading } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { caliper } from '@/locales/caliper';
import { useIsManager } from '@/stores/session';

export function TimberMoreRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const isManager = useIsManager();
  return (
    <>
      <SectionHeading title={t(common.timber)} />
      <Row icon="straighten" title={t(caliper.title)} onPress={() => navigation.navigate('Caliper')} />
      {isManager && (
        <>
          <Row
            icon="park"
            title={t(timber.speciesList)}
            onPress={() => navigation.navigate('ListedNames', { list: 'species' })}
          />
          <Row
            icon="category"
            title={t(timber.assortmentList)}
            onPress={() => navigation.navigate('ListedNames', { list: 'assortment' })}
          />
          <Row icon="badge" title={t(woodPapers.letterhead)} onPress={() => navigation.navigate('LetterheadForm')} />
        </>
      )}
    </>
  );
}
