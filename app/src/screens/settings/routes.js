import { RejectedScreen } from './RejectedScreen';
import { SettingsScreen } from './SettingsScreen';

export const tabScreen = SettingsScreen;
export const stackScreens = { Rejected: RejectedScreen };
