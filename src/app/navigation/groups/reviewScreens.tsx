import type {ScreenGroup} from '../navigators';

export const reviewScreens: ScreenGroup = {menuItems: []};
