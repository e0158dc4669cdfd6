// The real library. Its own entry for phones is an ES module, which Jest's presets cannot load.
module.exports = require('../../node_modules/mediabunny/dist/bundles/mediabunny.cjs');
