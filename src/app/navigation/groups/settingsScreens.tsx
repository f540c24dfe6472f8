import {SettingsScreen} from '@/features/settings/ui/SettingsScreen';
import type {ScreenGroup} from '../navigators';

export const settingsScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Settings',
      icon: 'cog-outline',
      permission: 'useAccount',
      Screen: SettingsScreen,
    },
  ],
};
