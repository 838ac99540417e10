import { AppRegistry } from 'react-native';
import notifications from 'react-native-notify-kit';

import { name } from './app.json';
import { App } from './src/App';

// A tap on the reminder only opens the app, but the library asks for a handler.
notifications.onBackgroundEvent(async () => {});

AppRegistry.registerComponent(name, () => App);
