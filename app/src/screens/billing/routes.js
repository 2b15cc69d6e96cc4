import { BillHistoryScreen } from './BillHistoryScreen';
import { BillScreen } from './BillScreen';
import { BillViewScreen } from './BillViewScreen';

export const tabScreen = BillScreen;
export const stackScreens = { BillView: BillViewScreen, BillHistory: BillHistoryScreen };
