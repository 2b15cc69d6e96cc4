import { installWhatIsMissing } from './lib/install.js';

installWhatIsMissing();
