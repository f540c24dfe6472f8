import {ActivityScreen} from '@/features/settings/activity/ui/ActivityScreen';
import {BillingDetailsFormScreen} from '@/features/settings/company/ui/BillingDetailsFormScreen';
import {ClientFormScreen} from '@/features/settings/company/ui/ClientFormScreen';
import {CompanyFormScreen} from '@/features/settings/company/ui/CompanyFormScreen';
import {DistanceRuleFormScreen} from '@/features/settings/company/ui/DistanceRuleFormScreen';
import {FailureReasonFormScreen} from '@/features/settings/company/ui/FailureReasonFormScreen';
import {InstructionFormScreen} from '@/features/settings/company/ui/InstructionFormScreen';
import {
  ClientListScreen,
  FailureReasonListScreen,
  InstructionListScreen,
  UserListScreen,
  ZoneListScreen,
} from '@/features/settings/company/ui/recordListScreens';
import {UserFormScreen} from '@/features/settings/company/ui/UserFormScreen';
import {WorkingHoursFormScreen} from '@/features/settings/company/ui/WorkingHoursFormScreen';
import {ZoneFormScreen} from '@/features/settings/company/ui/ZoneFormScreen';
import {ApiKeyFormScreen} from '@/features/settings/integrations/ui/ApiKeyFormScreen';
import {ApiKeyListScreen} from '@/features/settings/integrations/ui/ApiKeyListScreen';
import {WebhookDetailScreen} from '@/features/settings/integrations/ui/WebhookDetailScreen';
import {WebhookFormScreen} from '@/features/settings/integrations/ui/WebhookFormScreen';
import {WebhookListScreen} from '@/features/settings/integrations/ui/WebhookListScreen';
import {ChangePasswordScreen} from '@/features/settings/personal/ui/ChangePasswordScreen';
import {SettingsScreen} from '@/features/settings/personal/ui/SettingsScreen';
import {RetentionScreen} from '@/features/settings/retention/ui/RetentionScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const settingsScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Settings',
      icon: 'cog-outline',
      permission: 'useAccount',
      Screen: SettingsScreen,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
      <Stack.Screen
        name="DistanceRuleForm"
        component={DistanceRuleFormScreen}
      />
      <Stack.Screen
        name="WorkingHoursForm"
        component={WorkingHoursFormScreen}
      />
      <Stack.Screen
        name="BillingDetailsForm"
        component={BillingDetailsFormScreen}
      />
      <Stack.Screen name="UserList" component={UserListScreen} />
      <Stack.Screen name="UserForm" component={UserFormScreen} />
      <Stack.Screen name="ClientList" component={ClientListScreen} />
      <Stack.Screen name="ClientForm" component={ClientFormScreen} />
      <Stack.Screen name="ZoneList" component={ZoneListScreen} />
      <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
      <Stack.Screen name="InstructionList" component={InstructionListScreen} />
      <Stack.Screen name="InstructionForm" component={InstructionFormScreen} />
      <Stack.Screen
        name="FailureReasonList"
        component={FailureReasonListScreen}
      />
      <Stack.Screen
        name="FailureReasonForm"
        component={FailureReasonFormScreen}
      />
      <Stack.Screen name="ApiKeyList" component={ApiKeyListScreen} />
      <Stack.Screen name="ApiKeyForm" component={ApiKeyFormScreen} />
      <Stack.Screen name="WebhookList" component={WebhookListScreen} />
      <Stack.Screen name="WebhookForm" component={WebhookFormScreen} />
      <Stack.Screen name="WebhookDetail" component={WebhookDetailScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Retention" component={RetentionScreen} />
    </>
  ),
};
