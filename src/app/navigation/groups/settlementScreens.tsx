import type {ScreenGroup} from '../navigators';

export const settlementScreens: ScreenGroup = {menuItems: []};
