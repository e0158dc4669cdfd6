// The real library. Its own entry for phones is an ES module, which Jest's presets cannot load.
// It adds Symbol.dispose where that is missing, which would break Skia classes made without it.
const hadDispose = 'dispose' in Symbol;
module.exports = require('../../node_modules/mediabunny/dist/bundles/mediabunny.cjs');
if (!hadDispose) delete Symbol.dispose;
