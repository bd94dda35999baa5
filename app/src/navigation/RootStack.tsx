import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ResetRequestScreen } from '../screens/auth/ResetRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AddTagScreen } from '../screens/main/AddTagScreen';
import { FloorPlanScreen } from '../screens/main/FloorPlanScreen';
import { OffPeriodScreen } from '../screens/main/OffPeriodScreen';
import { OffPeriodsScreen } from '../screens/main/OffPeriodsScreen';
import { TagDetailScreen } from '../screens/main/TagDetailScreen';
import { TagHistoryScreen } from '../screens/main/TagHistoryScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { useHouseholdState } from '../store';
import { usePalette } from '../theme';
import { heroHeader, plainHeader } from './headers';
import { HouseholdTabs } from './HouseholdTabs';
import type { StackParams } from './types';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const palette = usePalette();
  const accountId = useHouseholdState(state => state.session.user?.id);
  return (
    <Navigator
      screenOptions={{
        ...plainHeader(palette),
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      {accountId ? (
        <Group navigationKey={accountId}>
          <Screen
            name="Tabs"
            component={HouseholdTabs}
            options={{ headerShown: false, title: 'Home' }}
          />
          <Screen
            name="OffPeriods"
            component={OffPeriodsScreen}
            options={{ title: 'Off periods' }}
          />
          <Screen
            name="OffPeriod"
            component={OffPeriodScreen}
            options={{ title: 'Off period' }}
          />
          <Screen
            name="AddTag"
            component={AddTagScreen}
            options={{ title: 'Add tag' }}
          />
          <Screen
            name="TagDetail"
            component={TagDetailScreen}
            options={{ title: 'Tag' }}
          />
          <Screen
            name="TagHistory"
            component={TagHistoryScreen}
            options={{ title: 'History' }}
          />
          <Screen
            name="FloorPlan"
            component={FloorPlanScreen}
            options={{ title: 'Floor plan' }}
          />
          <Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
            options={{ title: 'Change password' }}
          />
          <Screen
            name="About"
            component={AboutScreen}
            options={{ title: 'About' }}
          />
        </Group>
      ) : (
        <Group screenOptions={{ ...heroHeader(palette), title: '' }}>
          <Screen name="SignIn" component={SignInScreen} />
          <Screen name="CreateAccount" component={CreateAccountScreen} />
          <Screen name="ResetRequest" component={ResetRequestScreen} />
        </Group>
      )}
    </Navigator>
  );
}
