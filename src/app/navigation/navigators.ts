import {createDrawerNavigator} from '@react-navigation/drawer';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {Permission} from '@tramo/domain';
import type {ComponentType, ReactNode} from 'react';
import type {DrawerParams, StackParams} from '@/shared/navigation/screens';
import type {IconName} from '@/shared/ui/Icon';

export const Stack = createNativeStackNavigator<StackParams>();
export const Drawer = createDrawerNavigator<DrawerParams>();

/** Swiping back would compete with a signature stroke. */
export const SIGNATURE_SCREEN_OPTIONS = {gestureEnabled: false};

export interface MenuItem {
  name: keyof DrawerParams;
  icon: IconName;
  permission: Permission;
  Screen: ComponentType;
  /** Shown at the end of the menu row, such as a count. */
  Badge?: ComponentType;
}

/** The screens of one area of the app: those in the drawer, and those pushed over it. */
export interface ScreenGroup {
  menuItems: MenuItem[];
  stackScreens: ReactNode;
}
