// Hermes has neither crypto.getRandomValues (for ids) nor Intl.PluralRules (for translations).
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
