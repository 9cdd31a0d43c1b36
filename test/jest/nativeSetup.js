const { AppState } = require('react-native');

AppState.currentState = 'active';
