const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const escape = (text) => text.replace(/\W/g, '\\$&');

const NOT_THE_APP = ['services/server', 'services/stand-in', 'tests', 'dist', 'data', 'data-demo'];
config.resolver.blockList = [
  config.resolver.blockList,
  NOT_THE_APP.map((folder) => new RegExp(`^${escape(path.join(__dirname, folder, path.sep))}`)),
].flat(2);

// Paper requires a 1.3 MB icon font that the app never draws with.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Octicons' : name,
    platform,
  );

module.exports = config;
