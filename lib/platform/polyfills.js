import 'react-native-get-random-values';

import './engine-polyfills';
