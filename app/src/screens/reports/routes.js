import { ReportsScreen } from './ReportsScreen';

export const tabScreen = ReportsScreen;
export const stackScreens = {};
