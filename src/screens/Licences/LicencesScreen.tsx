import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import licences from '../../assets/licences.json';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useColumnScrollProps } from '../../components/layout/useColumnScrollProps';
import { ABOUT_TEXTS } from '../../constants/strings';
import { LicenceRow } from './components/LicenceRow';

export function LicencesScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={ABOUT_TEXTS.licences} />
      <FlatList
        {...useColumnScrollProps('window')}
        data={licences}
        keyExtractor={entry => entry.name}
        renderItem={({ item }) => <LicenceRow {...item} />}
      />
    </Screen>
  );
}
