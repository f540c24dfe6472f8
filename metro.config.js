// dev/ inherits this file. Its __dirname makes Metro serve index.js, not dev/index.tsx, to a phone.
module.exports = require('expo/metro-config').getDefaultConfig(__dirname);
