import { CustomerScreen } from './customer/CustomerScreen';
import { KhataScreen } from './list/KhataScreen';
import { StatementScreen } from './statement/StatementScreen';

export const tabScreen = KhataScreen;
export const stackScreens = { Customer: CustomerScreen, Statement: StatementScreen };
