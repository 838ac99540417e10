module.exports = require('react-native').View;
