// What Hermes lacks and our libraries need. An entry point imports this first.

import 'intl-pluralrules';
import 'react-native-get-random-values';
