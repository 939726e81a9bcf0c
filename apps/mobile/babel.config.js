// The React Compiler stays off: it memoises over MobX reads and leaves views stale.
module.exports = { presets: ['babel-preset-expo'] };
