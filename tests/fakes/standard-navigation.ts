// The real library, which expo-router needs. Jest's presets cannot load it as an ES module.
const { transformFileSync } = require('@babel/core');

const { code } = transformFileSync(
    require.resolve('../../node_modules/standard-navigation/lib/src/index.js'),
    { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
);
new Function('exports', 'require', code)(exports, require);
