import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { HeroSheet, MenuRow } from '../../components/common';
import { LogOutDialog } from '../../components/profile/LogOutDialog';
import { selectUser, useHouseholdState } from '../../store';

export function ProfileScreen() {
  const navigation = useNavigation();
  const email = useHouseholdState(state => selectUser(state)?.email);
  const [isLeaving, setLeaving] = useState(false);

  return (
    <HeroSheet icon="person" title="Your account" subtitle={email}>
      <View>
        <MenuRow
          icon="lock-outline"
          label="Change password"
          leadsOn
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="info-outline"
          label="About"
          detail="Product, maker and version"
          leadsOn
          onPress={() => navigation.navigate('About')}
        />
        <MenuRow
          icon="logout"
          label="Log out"
          destructive
          onPress={() => setLeaving(true)}
        />
      </View>
      {isLeaving && <LogOutDialog onCancel={() => setLeaving(false)} />}
    </HeroSheet>
  );
}
