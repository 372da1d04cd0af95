import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';
import { StaffScreen } from '@/app/staff/StaffScreen';
import { SupportScreen } from '@/app/support/SupportScreen';
import { useAccount } from '@/contexts/AccountContext';
import { usePickRecovery } from '@/hooks/images/usePickRecovery';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { user } = useAccount();
  usePickRecovery();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
      {user.isStaff && <Tab.Screen name="Staff" component={StaffScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
