import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton, AppText} from '../shared';
import {RENEWAL_TERMS} from './purchaseText';

export function RenewalTerms(): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {RENEWAL_TERMS}
      </AppText>
      <View style={styles.links}>
        <AppButton
          variant="text"
          label="Terms of use"
          onPress={() => navigation.navigate('Legal', {documentName: 'terms'})}
        />
        <AppButton
          variant="text"
          label="Privacy"
          onPress={() =>
            navigation.navigate('Legal', {documentName: 'privacy'})
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
