// CommonJS, because Jest has no import.meta and an ES module has no __dirname.
exports.SERVER_FILE = require.resolve('../../server.js');
