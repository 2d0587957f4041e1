import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {useEntitlement} from '../../hooks/useEntitlement';
import {SUPPORT_TIER_LABELS} from '../../utils/plans';
import {Section, SettingsRow} from '../shared';

export function HelpSection(): ReactElement {
  const navigation = useNavigation();
  const {data: entitlement} = useEntitlement();
  return (
    <Section title="Help" isPadded={false}>
      <SettingsRow
        icon="lifebuoy"
        title="Contact support"
        subtitle={
          entitlement ? SUPPORT_TIER_LABELS[entitlement.plan] : undefined
        }
        onPress={() => navigation.navigate('Support')}
      />
      <Divider />
      <SettingsRow
        icon="shield-lock-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Legal', {documentName: 'privacy'})}
      />
      <Divider />
      <SettingsRow
        icon="file-document-outline"
        title="Terms of use"
        onPress={() => navigation.navigate('Legal', {documentName: 'terms'})}
      />
    </Section>
  );
}
