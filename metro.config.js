const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment and the build output hold thousands of files and no app code.
const escapedRoot = __dirname.replace(/\W/g, '\\$&');
const nonAppDirectories = new RegExp(`^${escapedRoot}[\\\\/](server|build)([\\\\/]|$)`);
config.resolver.blockList = [config.resolver.blockList, nonAppDirectories].flat();

module.exports = config;
