import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MenuRow, Panel, ScreenFrame } from '../../components/common';
import { DeliveryBanner } from '../../components/delivery/DeliveryBanner';
import { CountsCard } from '../../components/home/CountsCard';
import { ModePicker } from '../../components/home/ModePicker';
import { PlanConflictBanner } from '../../components/home/PlanConflictBanner';
import { RecentEvents } from '../../components/home/RecentEvents';
import { OffStatus } from '../../components/off/OffStatus';
import { MODE_LOOK, space } from '../../theme';

export function HomeScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <DeliveryBanner />
      <CountsCard />
      <ModePicker />
      {/* Below the modes, so that picking Off moves no button under the thumb. */}
      <OffStatus />
      <PlanConflictBanner />
      <RecentEvents />
      <Panel style={styles.menu}>
        <MenuRow
          icon={MODE_LOOK.OFF.icon}
          label="Off periods"
          detail="What happened while alerts were off"
          leadsOn
          onPress={() => navigation.navigate('OffPeriods')}
        />
      </Panel>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ menu: { paddingVertical: space.xs } });
